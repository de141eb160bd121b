import { Platform } from 'react-native';

/** The model and the system, such as `HUAWEI ALN-AL00 · Android 12`. It identifies no single device. */
export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Brand, Model, Release } = Platform.constants;
    return `${Brand} ${Model} · Android ${Release}`;
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return `${isPad ? 'iPad · iPadOS' : 'iPhone · iOS'} ${Platform.Version}`;
}
