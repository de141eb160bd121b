import type { StartedPayment } from '@coldchain/contract';
import { Linking } from 'react-native';

/** The app opens the checkout in the phone's browser. */
export function isWechatPaySupported(): boolean {
  return true;
}

/** Opens the payment provider's page once `payment` resolves. Call it directly from a press handler. */
export async function openCheckout(payment: Promise<StartedPayment>): Promise<void> {
  await Linking.openURL((await payment).appPayUrl);
}
