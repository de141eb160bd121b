import { reportReadings } from '@coldchain/dev-server';
import { expect } from '@playwright/test';

import { openSignedIn, seedStorage } from './app';

export const getAlertBanner = (page) => page.getByRole('alert', { name: 'Notification' });
export const getMessageBanner = (page) => page.getByRole('status', { name: 'Notification' });

/** Call before the app opens, so that no banner for an earlier message covers the screen. */
export async function markMessagesShown(page, shipper) {
  const { lastSeq } = await shipper.api.getInboxSummary();
  await seedStorage(page, { 'last-message-seq-v1': lastSeq });
}

/** Waits until the app has processed the messages up to `seq`, whether or not it showed them. */
export function waitForMessageCursor(page, seq) {
  const readCursor = () => page.evaluate(() => localStorage['last-message-seq-v1']);
  return expect.poll(readCursor).toBe(`${seq}`);
}

/** Opens the app and waits for its first sync, so that every later message counts as new. */
export async function openSynced(page, shipper, path) {
  const { lastSeq } = await shipper.api.getInboxSummary();
  await openSignedIn(page, shipper, path);
  await waitForMessageCursor(page, lastSeq);
}

export function reportExcursion(stack, shipment) {
  return reportReadings(stack, shipment, [
    [0, -12],
    [11, -12],
  ]);
}
