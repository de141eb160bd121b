import { signInShipper } from '../scenarios';
import type { Stack } from '../stack';

export async function callDeviceEndpoints(stack: Stack): Promise<void> {
  const { api } = await signInShipper(stack);
  await api.setDeviceName({ body: { name: 'iPhone' } });
  for (const { id } of await api.listDevices())
    await api.signOutDevice({ params: { deviceId: id } });
}
