import type { StartedPayment } from '@coldchain/contract';

/** WeChat's H5 checkout refuses a desktop browser, and the browser inside WeChat. */
export function isWechatPaySupported(): boolean {
  return navigator.userAgent.includes('Mobi') && !navigator.userAgent.includes('MicroMessenger');
}

/** Browsers allow a new tab only during the press, so it opens before `payment` resolves. */
export async function openCheckout(payment: Promise<StartedPayment>): Promise<void> {
  const tab = window.open();
  if (!tab) return location.assign((await payment).payUrl);

  try {
    tab.opener = null;
    tab.location.replace((await payment).payUrl);
  } catch (error) {
    tab.close();
    throw error;
  }
}
