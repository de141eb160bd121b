import { toByteArray } from 'base64-js';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { promptsWithoutPurpose } from './permission-prompt';

const ANDROID_10_API_LEVEL = 29;

/** Before Android 10, the picker's camera needs the storage permission, which the app blocks. */
export const IS_CAMERA_SUPPORTED = !(
  Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL
);

/** On a phone, `base64` is always a JPEG, while the file at `uri` can be a HEIC. */
const PICKER_OPTIONS = { base64: true, quality: 0.6 };

export class CameraDeniedError extends Error {
  override readonly name = 'CameraDeniedError';
}

export interface PickedPhoto {
  uri: string;
  body: Uint8Array<ArrayBuffer>;
  contentType: string;
}

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, base64, file }) => ({
    uri,
    body: new Uint8Array(toByteArray(base64 ?? '')),
    // Only a browser has `file`, and it does not convert the image.
    contentType: file?.type ?? 'image/jpeg',
  }));
}

/** The system's picker needs no permission. A browser ignores `selectionLimit`. */
export async function pickLibraryPhotos(selectionLimit: number): Promise<PickedPhoto[]> {
  const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true, selectionLimit };
  return toPickedPhotos(await launchImageLibraryAsync(options));
}

/** Resolves with no photo if the user cancels, or if `confirmPurpose` resolves with false. */
export async function takeCameraPhoto(
  confirmPurpose: () => Promise<boolean>,
): Promise<PickedPhoto[]> {
  const needsPurpose = promptsWithoutPurpose(await getCameraPermissionsAsync());
  if (needsPurpose && !(await confirmPurpose())) return [];

  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError(`Camera permission is ${status}`);
  return toPickedPhotos(await launchCameraAsync(PICKER_OPTIONS));
}
