/** Returns a function that resolves to the number of taps since this call. */
export async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}
