import { expect } from '@playwright/test';

export const FAILED_REQUEST_PATTERN = /Failed to load resource/;
/** A request can be in progress when its session ends. */
export const ENDED_SESSION_PATTERN = /status of 401/;

/** Makes every HTTP request to the API fail. The app's own files still load. */
export function blockApiRequests(page) {
  return page.route('**/v1/**', (route) => route.abort());
}

/** Proxies the app's WebSocket. Call it before the page loads. */
export async function interceptSocket(page) {
  let isBlocked = false;
  let connectedSocket;

  await page.routeWebSocket('**/v1/live', (socket) => {
    if (isBlocked) return socket.close();

    socket.connectToServer().onMessage((message) => {
      socket.send(message);
      connectedSocket = socket;
    });
  });

  return {
    /** Waits for a connection, closes it, and refuses new ones. */
    async block() {
      await expect.poll(() => connectedSocket !== undefined).toBe(true);
      isBlocked = true;
      await connectedSocket.close();
    },
    unblock() {
      isBlocked = false;
    },
  };
}

/** Returns an array that receives each later request to `pathname`. */
export function recordRequests(page, pathname) {
  const requests = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === pathname) requests.push(request);
  });
  return requests;
}

export function waitForStoredCache(page, expectedText) {
  return expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache-v1') ?? ''))
    .toContain(expectedText);
}

/** Lets the next `method` request to `urlPattern` reach the server, and drops its reply. */
export async function dropNextReply(page, method, urlPattern) {
  let hasDropped = false;

  await page.route(urlPattern, async (route) => {
    if (hasDropped || route.request().method() !== method) return route.fallback();

    hasDropped = true;
    await route.fetch();
    await route.abort();
  });
}
