/** The events that the operating system sends to the app. */
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

export const addNativeListener = (name, listener) =>
  DeviceEventEmitter.addListener(`test.${name}`, listener);

export async function emitNativeEvent(name, payload) {
  await act(async () => DeviceEventEmitter.emit(`test.${name}`, payload));
}

jest.mocked(AppState.addEventListener).mockImplementation(addNativeListener);
jest.mocked(Linking.addEventListener).mockImplementation(addNativeListener);

beforeEach(() => {
  AppState.currentState = 'active';
});

export async function setAppState(state) {
  AppState.currentState = state;
  await emitNativeEvent('change', state);
}

/** Opens `url` in the running app. */
export const openLink = (url) => emitNativeEvent('url', { url });
