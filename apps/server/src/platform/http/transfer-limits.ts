/** Bounds the memory of the files that are being uploaded and downloaded. */
import { once } from 'node:events';
import { Socket } from 'node:net';

import { SECOND } from '@coldchain/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { createFairQueue } from '../heavy-work/fair-queue';
import { getBodyBytes } from './backlog-limit';
import { getCallerKey } from './caller-key';
import { createCloseSignal } from './close-signal';
import type { FileReply } from './routes';

const MEBIBYTE = 1024 * 1024;
const MAX_UPLOAD_BYTES = 30 * MEBIBYTE;
export const MAX_UPLOAD_BYTES_PER_CALLER = 20 * MEBIBYTE;
export const MAX_DOWNLOAD_BYTES = 48 * MEBIBYTE;

/** Node closes a connection on which a transfer makes no progress for this long. */
export const STALL_TIMEOUT_MS = 30 * SECOND;

interface Download {
  reply: FastifyReply;
  callerKey: string;
  byteCount: number;
}

/** 0 disables the timeout. An injected request has no real socket. */
function setSocketTimeout({ socket }: FastifyRequest, timeoutMs: number): void {
  if (socket instanceof Socket) socket.setTimeout(timeoutMs);
}

async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

/**
 * Returns a function that resolves when the request's body fits in memory. Until then the body is not
 * read, so TCP flow control keeps it at the client. It counts until the response closes.
 */
export function createUploadLimit(): (reply: FastifyReply) => Promise<void> {
  const runInQueue = createFairQueue({
    capacity: MAX_UPLOAD_BYTES,
    capacityPerCaller: MAX_UPLOAD_BYTES_PER_CALLER,
  });

  return async (reply) => {
    const { request } = reply;
    const signal = createCloseSignal(reply);
    const weight = clamp(getBodyBytes(request), 1, request.routeOptions.bodyLimit);

    await new Promise<void>((resolve, reject) => {
      runInQueue({ callerKey: getCallerKey(request), weight, signal }, () => {
        resolve();
        return waitForAbort(signal);
      }).catch(reject);
    });

    setSocketTimeout(request, STALL_TIMEOUT_MS);
    request.raw.once('end', () => setSocketTimeout(request, 0));
  };
}

function sumBytes(downloads: Download[]): number {
  return sumBy(downloads, 'byteCount');
}

/**
 * Returns a function that counts a buffered `file` until its response closes. Beyond
 * `MAX_DOWNLOAD_BYTES`, the caller that holds the most loses its oldest download.
 */
export function createDownloadLimit(): (reply: FastifyReply, file: FileReply) => void {
  const downloads = new Set<Download>();

  function evictExcessDownloads(): void {
    if (sumBytes([...downloads]) <= MAX_DOWNLOAD_BYTES) return;

    const downloadsByCaller = Object.values(groupBy([...downloads], 'callerKey'));
    const oldestDownload = maxBy(downloadsByCaller, sumBytes)?.[0];
    if (!oldestDownload) return;

    downloads.delete(oldestDownload);
    oldestDownload.reply.request.socket.destroy();
    evictExcessDownloads();
  }

  return (reply, { content }) => {
    setSocketTimeout(reply.request, STALL_TIMEOUT_MS);
    if (!Buffer.isBuffer(content)) return;

    const download = { reply, callerKey: getCallerKey(reply.request), byteCount: content.length };
    downloads.add(download);
    void waitForAbort(createCloseSignal(reply)).then(() => downloads.delete(download));
    evictExcessDownloads();
  };
}
