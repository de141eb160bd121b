/** Browsers allow a new tab only during the press, so it opens before `payUrl` is known. */
export async function openCheckout(payUrl: Promise<string>): Promise<void> {
  const tab = window.open();
  if (!tab) return location.assign(await payUrl);

  try {
    tab.opener = null;
    tab.location.replace(await payUrl);
  } catch (error) {
    tab.close();
    throw error;
  }
}
