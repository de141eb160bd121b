/** The native halves of Expo's `fetch` and React Native's XMLHttpRequest. Their JavaScript is real. */
import { once } from 'node:events';
import { request } from 'node:http';
import { finished } from 'node:stream/promises';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** `body` resolves with the bytes received, and with the error if the transfer ended early. */
async function sendHttpRequest(url, options, content) {
  const [response] = await once(request(url, options).end(content), 'response');
  response.req.on('error', () => {});
  const chunks = [];
  const body = finished(response.on('data', (chunk) => chunks.push(chunk)))
    .catch((error) => error)
    .then((error) => ({ bytes: Buffer.concat(chunks), error }));

  return { status: response.statusCode, headers: response.headers, body };
}

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.reply.status;
  }

  get _rawHeaders() {
    return Object.entries(this.reply.headers);
  }

  /** `NativeResponse.kt` overwrites its error state with BODY_COMPLETED. The iOS module rejects. */
  async readBytes() {
    const { bytes, error } = await this.reply.body;
    if (error && Platform.OS === 'ios') throw error;
    return bytes;
  }

  async arrayBuffer() {
    return new Uint8Array(await this.readBytes()).buffer;
  }

  async text() {
    return (await this.readBytes()).toString();
  }
}

class NativeRequest {
  controller = new AbortController();

  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, content) {
    const { signal } = this.controller;
    const options = { method, headers: Object.fromEntries(headers), signal };
    this.response.reply = await sendHttpRequest(url, options, content);
  }

  cancel() {
    this.controller.abort();
  }
}

Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });

const controllersByRequestId = new Map();
const bytesByBlobId = new Map();

async function sendBlobRequest(requestId, { url, method, headers, data }) {
  const controller = new AbortController();
  controllersByRequestId.set(requestId, controller);
  const emitEvent = (name, ...values) => DeviceEventEmitter.emit(name, [requestId, ...values]);

  try {
    const options = { method, headers, signal: controller.signal };
    const reply = await sendHttpRequest(url, options, data.string);
    emitEvent('didReceiveNetworkResponse', reply.status, reply.headers, url);

    const { bytes, error } = await reply.body;
    if (error) throw error;
    bytesByBlobId.set(requestId, bytes);
    emitEvent('didReceiveNetworkData', { blobId: requestId, offset: 0, size: bytes.length });
    emitEvent('didCompleteNetworkResponse', null);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', String(error));
  }
}

Object.assign(NativeModules.Networking, {
  sendRequest: Platform.select({
    android: (method, url, requestId, headers, data) =>
      sendBlobRequest(requestId, { url, method, headers: Object.fromEntries(headers), data }),
    ios(query, onRequestId) {
      const requestId = controllersByRequestId.size + 1;
      onRequestId(requestId);
      void sendBlobRequest(requestId, query);
    },
  }),
  abortRequest: (requestId) => controllersByRequestId.get(requestId).abort(),
});

NativeModules.FileReaderModule = {
  readAsText: async ({ blobId }) => bytesByBlobId.get(blobId).toString(),
  readAsDataURL: async ({ blobId }) =>
    `data:application/octet-stream;base64,${bytesByBlobId.get(blobId).toString('base64')}`,
};

// React Native installs these globals at startup, which its Jest preset skips.
for (const path of ['Blob/Blob', 'Blob/FileReader', 'Network/XMLHttpRequest']) {
  const constructor = jest.requireActual(`react-native/Libraries/${path}`).default;
  globalThis[constructor.name] = constructor;
}
