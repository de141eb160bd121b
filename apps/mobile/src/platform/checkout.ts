import type { StartedPayment } from '@coldchain/contract';
import { Linking } from 'react-native';

/** Opens the payment provider's page once `payment` resolves. Call it directly from a press handler. */
export async function openCheckout(payment: Promise<StartedPayment>): Promise<void> {
  await Linking.openURL((await payment).appPayUrl);
}
