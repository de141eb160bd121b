import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

import { jt808, type GatewayAddress } from '@coldchain/server';
import noop from 'lodash/noop';

import { buildAuthenticationMessage, buildRegistrationMessage } from './terminal-messages';

export type { GatewayAddress };

type TerminalIdentity = Pick<jt808.Frame, 'terminalId' | 'protocolVersion'>;

interface PendingRead {
  resolve: (reply: jt808.Frame) => void;
  reject: (error: Error) => void;
}

/** A JT/T 808 terminal on one connection, for the simulated fleet, the tests and the benchmarks. */
export class TerminalClient {
  readonly closed: Promise<unknown>;
  private readonly header: TerminalIdentity;
  private readonly reader = new jt808.FrameReader();
  private readonly pendingReads: PendingRead[] = [];
  private nextSerial = 0;

  constructor(
    readonly socket: Socket,
    { terminalId, protocolVersion }: TerminalIdentity,
  ) {
    const digitCount = protocolVersion === undefined ? 12 : 20;
    this.header = { terminalId: terminalId.padStart(digitCount, '0'), protocolVersion };
    this.closed = new Promise((resolve) => socket.on('close', resolve));

    socket.on('error', noop);
    socket.on('close', () => this.settleReads());
    socket.on('data', (chunk: Buffer) => {
      this.reader.appendChunk(chunk);
      this.settleReads();
    });
  }

  /** Takes the next serial. `message` can override any field of the header. */
  encodeMessage(message: jt808.Message & Partial<jt808.Frame>): Buffer {
    const serial = this.nextSerial;
    this.nextSerial = jt808.addToSerial(serial, 1);
    return jt808.encodeFrame({ ...this.header, serial, ...message });
  }

  /** Concurrent calls get the replies in order. Rejects if the connection closes first. */
  readReply(): Promise<jt808.Frame> {
    return new Promise((resolve, reject) => {
      this.pendingReads.push({ resolve, reject });
      this.settleReads();
    });
  }

  /** Resolves with the next reply. */
  sendMessage(message: jt808.Message & Partial<jt808.Frame>): Promise<jt808.Frame> {
    this.socket.write(this.encodeMessage(message));
    return this.readReply();
  }

  /** Rejects unless the next reply is a general reply with the result `success`. */
  async deliverFrame(encodedFrame: Buffer): Promise<void> {
    this.socket.write(encodedFrame);
    const { messageId, body } = await this.readReply();
    if (messageId !== jt808.MESSAGE_IDS.generalReply || body[4] !== jt808.GENERAL_RESULTS.success) {
      throw new Error(`Terminal ${this.header.terminalId} got result ${body[4]}`);
    }
  }

  deliverMessage(message: jt808.Message & Partial<jt808.Frame>): Promise<void> {
    return this.deliverFrame(this.encodeMessage(message));
  }

  /** Resolves with the auth code. */
  async sendRegistration(deviceId?: string): Promise<string> {
    const message = buildRegistrationMessage(this.header.protocolVersion, deviceId);
    const { body } = await this.sendMessage(message);
    if (body[2] !== jt808.REGISTRATION_RESULTS.success) {
      throw new Error(`Terminal ${this.header.terminalId} got registration result ${body[2]}`);
    }
    return body.toString('ascii', 3);
  }

  sendAuthentication(authCode: string): Promise<void> {
    return this.deliverMessage(buildAuthenticationMessage(this.header.protocolVersion, authCode));
  }

  private settleReads(): void {
    while (this.pendingReads.length > 0) {
      const reply = this.reader.readFrame();
      if (!reply) break;
      this.pendingReads.shift()?.resolve(reply);
    }
    if (!this.socket.destroyed) return;

    for (const { reject } of this.pendingReads.splice(0)) {
      reject(new Error(`The connection of terminal ${this.header.terminalId} is closed`));
    }
  }
}

export async function connectTerminal(
  address: GatewayAddress,
  identity: TerminalIdentity,
): Promise<TerminalClient> {
  const socket = connect({ ...address, noDelay: true });
  await once(socket, 'connect');
  return new TerminalClient(socket, identity);
}
