import type { Duplex } from 'node:stream';

import { MINUTE, SECOND } from '@coldchain/domain';
import noop from 'lodash/noop';

import { FrameReader } from '../protocol/frame-reader';
import { addToSerial, encodeFrame, type Frame } from '../protocol/frames';
import type { Message } from '../protocol/messages';
import type { TerminalProblem } from './problems';

export const AUTHENTICATION_TIMEOUT = 30 * SECOND;
export const IDLE_TIMEOUT = 10 * MINUTE;
export const MAX_UNAUTHENTICATED_FRAMES = 20;
export const MAX_FRAMES_PER_SECOND = 200;
const MAX_UNSENT_BYTES = 16 * 1024;

interface ConnectionHandlers {
  /** Must not reject. The next frame is not read until it resolves. */
  handleFrame(frame: Frame): Promise<void>;
  reportProblem(problem: TerminalProblem): void;
}

/** Reads one terminal's frames in order, and bounds the time, memory and work that it can take. */
export class Connection {
  private readonly reader = new FrameReader();
  private timeout = setTimeout(() => this.abort('authentication_timeout'), AUTHENTICATION_TIMEOUT);
  private isAuthenticated = false;
  private isHandlingFrames = false;
  private isClosing = false;
  private frameCount = 0;
  private rateWindowStartMs = performance.now();
  private nextSerial = 0;

  constructor(
    private readonly socket: Duplex,
    private readonly handlers: ConnectionHandlers,
  ) {
    socket.on('data', (chunk: Buffer) => this.receiveChunk(chunk));
    // Resets are routine on a mobile network, and `close` follows.
    socket.on('error', noop);
    socket.on('close', () => clearTimeout(this.timeout));
  }

  isOpen(): boolean {
    return !this.socket.destroyed;
  }

  markAuthenticated(): void {
    this.isAuthenticated = true;
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.abort('idle_timeout'), IDLE_TIMEOUT);
  }

  /** Uses the header version and the id bytes of `request`. */
  sendReply({ protocolVersion, terminalId }: Frame, { messageId, body }: Message): void {
    if (!this.socket.writable) return;

    const serial = this.nextSerial;
    this.nextSerial = addToSerial(serial, 1);
    this.socket.write(encodeFrame({ messageId, protocolVersion, terminalId, serial, body }));
    if (this.socket.writableLength > MAX_UNSENT_BYTES) this.abort('unread_replies');
  }

  /** Closes the socket once the frame in progress has been answered. */
  close(): void {
    this.isClosing = true;
    if (!this.isHandlingFrames) this.socket.destroy();
  }

  abort(problem: TerminalProblem): void {
    if (this.isOpen()) this.handlers.reportProblem(problem);
    this.socket.destroy();
  }

  private receiveChunk(chunk: Buffer): void {
    this.reader.appendChunk(chunk);
    if (this.isHandlingFrames) this.socket.pause();
    else void this.handleFrames();
  }

  private async handleFrames(): Promise<void> {
    this.isHandlingFrames = true;
    for (let frame = this.takeFrame(); frame; frame = this.takeFrame()) {
      await this.handlers.handleFrame(frame);
      if (this.frameCount % MAX_FRAMES_PER_SECOND === 0) await this.waitForNextRateWindow();
    }
    this.isHandlingFrames = false;

    if (this.isClosing) this.socket.destroy();
    else if (this.reader.hasOverflowed()) this.abort('invalid_bytes');
    else this.socket.resume();
  }

  private takeFrame(): Frame | undefined {
    if (!this.isAuthenticated && this.frameCount >= MAX_UNAUTHENTICATED_FRAMES) {
      this.abort('too_many_attempts');
    }
    const frame = this.isOpen() && !this.isClosing ? this.reader.readFrame() : undefined;
    if (!frame) return undefined;

    this.frameCount += 1;
    if (this.isAuthenticated) this.timeout.refresh();
    return frame;
  }

  private async waitForNextRateWindow(): Promise<void> {
    const remainingMs = this.rateWindowStartMs + SECOND - performance.now();
    if (remainingMs > 0) await new Promise((resolve) => setTimeout(resolve, remainingMs));
    this.rateWindowStartMs = performance.now();
  }
}
