import { Linking } from 'react-native';

/** Opens the payment provider's page once `payUrl` resolves. Call it directly from a press handler. */
export async function openCheckout(payUrl: Promise<string>): Promise<void> {
  await Linking.openURL(await payUrl);
}
