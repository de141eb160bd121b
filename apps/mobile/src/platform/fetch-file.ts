/**
 * React Native's own `fetch`, which resolves once the whole body has arrived. The global `fetch` is
 * Expo's: on Android, it reports a body as complete after a dropped connection (`NativeResponse.kt`).
 */
export { fetch as fetchFile } from 'whatwg-fetch';
