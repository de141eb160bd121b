import { SECOND, type Point } from '@coldchain/domain';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';

const POSITION_TIMEOUT_MS = 10 * SECOND;

/** Returns WGS-84 coordinates. The location permission must be granted. */
export async function readPosition(): Promise<Point> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
  });

  try {
    const position = getCurrentPositionAsync({ accuracy: Accuracy.High });
    const { coords } = await Promise.race([position, timeout]);
    return { lat: coords.latitude, lng: coords.longitude };
  } finally {
    clearTimeout(timer);
  }
}
