import type { Socket } from 'node:net';

import range from 'lodash/range';

import { hashToken } from '../../../../platform/credentials';
import { toTerminalKey } from '../enrollments';
import type { Frame } from '../protocol/frames';
import { parseAuthCode, parseRegistration } from '../protocol/identification';
import { isLocationMessage, parseLocations, parseSplitLocations } from '../protocol/locations';
import {
  buildGeneralReply,
  buildRegistrationReply,
  buildResendRequest,
  buildTimeReply,
  MESSAGE_IDS,
  type GeneralResult,
} from '../protocol/messages';
import { getPartSerial, isValidPart, type SplitMessageBuffer } from '../protocol/split-messages';
import { Connection } from './connection';
import type { TerminalProblem } from './problems';
import { storeLocations, type LocationContext } from './store-locations';
import type { Enrollment } from './terminal-store';

/** What the sessions of one process share. */
export interface SessionContext extends LocationContext {
  splitMessages: SplitMessageBuffer;
  onAuthenticated: (session: Session, vehicleId: string) => void;
  reportProblem: (problem: TerminalProblem) => void;
  reportError: (error: unknown) => void;
}

/** Answers the messages of one connection. */
export class Session {
  readonly connection: Connection;
  /** Set once the terminal has authenticated. */
  enrollment?: Enrollment;
  /** Starts true, because a change during the authentication is not announced to the session. */
  private isEnrollmentStale = true;

  constructor(
    private readonly context: SessionContext,
    socket: Socket,
  ) {
    this.connection = new Connection(socket, {
      // A frame that fails gets no reply, so the terminal sends it again.
      handleFrame: (frame) => this.handleFrame(frame).catch(context.reportError),
      reportProblem: context.reportProblem,
    });
  }

  /** The enrollment is read again before the next message is handled. */
  invalidateEnrollment(): void {
    this.isEnrollmentStale = true;
  }

  private async handleFrame(frame: Frame): Promise<void> {
    const { messageId } = frame;
    if (this.enrollment && this.isEnrollmentStale) await this.reloadEnrollment(this.enrollment);
    if (!this.connection.isOpen() || messageId === MESSAGE_IDS.terminalReply) return;

    const { enrollment } = this;
    if (enrollment && enrollment.terminalKey !== toTerminalKey(frame.terminalId)) {
      return this.refuseFrame(frame, 'unauthenticated');
    }
    if (frame.isEncrypted || (frame.part && !isLocationMessage(frame))) {
      return this.refuseFrame(frame, 'unsupported');
    }
    if (messageId === MESSAGE_IDS.registration) return this.handleRegistration(frame);
    if (messageId === MESSAGE_IDS.authentication) return this.handleAuthentication(frame);
    if (!enrollment) return this.refuseFrame(frame, 'unauthenticated');

    if (frame.part) return this.handlePart(frame, enrollment);
    if (!isLocationMessage(frame)) return this.handleControlMessage(frame, enrollment);
    return this.handleLocations(frame, enrollment);
  }

  private async reloadEnrollment({ terminalKey, authCodeHash }: Enrollment): Promise<void> {
    // This precedes the query, so that a change during the query invalidates its result.
    this.isEnrollmentStale = !this.context.bus.isConnected();
    const enrollment = await this.context.store.findEnrollment(terminalKey).catch((error) => {
      this.invalidateEnrollment();
      throw error;
    });

    if (enrollment?.authCodeHash !== authCodeHash) this.connection.abort('revoked');
    else if (!enrollment.hasCarrierKey) this.connection.abort('no_carrier_key');
    else this.enrollment = enrollment;
  }

  private async handleRegistration(frame: Frame): Promise<void> {
    const { store, reportProblem } = this.context;
    const registration = parseRegistration(frame);
    if (!registration) return this.refuseFrame(frame, 'malformed');

    const enrollment = await store.findEnrollment(toTerminalKey(frame.terminalId));
    if (!enrollment?.hasCarrierKey) {
      reportProblem(enrollment ? 'no_carrier_key' : 'unknown_terminal');
      return this.connection.sendReply(frame, buildRegistrationReply(frame, 'unknownTerminal'));
    }

    const authCode = await store.registerTerminal(enrollment, registration);
    if (!authCode) reportProblem('already_registered');
    const result = authCode ? 'success' : 'alreadyRegistered';
    this.connection.sendReply(frame, buildRegistrationReply(frame, result, authCode));
  }

  private async handleAuthentication(frame: Frame): Promise<void> {
    const { store, onAuthenticated } = this.context;
    const enrollment = await store.findEnrollment(toTerminalKey(frame.terminalId));
    if (!enrollment) return this.refuseFrame(frame, 'unknown_terminal');
    if (enrollment.authCodeHash !== hashToken(parseAuthCode(frame))) {
      return this.refuseFrame(frame, 'wrong_auth_code');
    }
    // A refusal could make the terminal erase its code, which a new key makes valid again.
    if (!enrollment.hasCarrierKey) return this.connection.abort('no_carrier_key');

    await store.recordAuthentication(enrollment);
    if (!this.connection.isOpen()) return;

    this.enrollment ??= enrollment;
    this.connection.markAuthenticated();
    onAuthenticated(this, this.enrollment.vehicleId);
    this.sendResult(frame, 'success');
  }

  private async handleControlMessage(frame: Frame, enrollment: Enrollment): Promise<void> {
    switch (frame.messageId) {
      case MESSAGE_IDS.heartbeat:
        return this.sendResult(frame, 'success');
      case MESSAGE_IDS.timeRequest:
        return this.connection.sendReply(frame, buildTimeReply(this.context.clock.now()));
      case MESSAGE_IDS.deregistration:
        await this.context.store.deregisterTerminal(enrollment);
        this.sendResult(frame, 'success');
        return this.connection.close();
      default:
        return this.refuseFrame(frame, 'unsupported');
    }
  }

  /**
   * Some terminals wait for a part's acknowledgement before they send the next, so the locations that
   * end in a part are committed without waiting for the rest of the message.
   */
  private async handlePart(frame: Frame, enrollment: Enrollment): Promise<void> {
    if (!isValidPart(frame)) return this.refuseFrame(frame, 'malformed');

    const { splitMessages } = this.context;
    const { body, partCount, storedCount, storedBytes, missingIndexes } = splitMessages.addPart(
      this,
      frame,
    );
    if (missingIndexes.length > 0) {
      const request = buildResendRequest(frame, getPartSerial(frame, 1), missingIndexes);
      return this.connection.sendReply(frame, request);
    }

    const locations = parseSplitLocations(
      { ...frame, body },
      { skippedBytes: storedBytes, isComplete: partCount === frame.part.total },
    );
    await storeLocations(this.context, enrollment, locations);
    splitMessages.markStored(this, frame, partCount);

    const isRepeat = frame.part.index <= storedCount;
    for (const index of isRepeat ? [frame.part.index] : range(storedCount + 1, partCount + 1)) {
      this.sendResult({ ...frame, serial: getPartSerial(frame, index) }, 'success');
    }
  }

  private async handleLocations(frame: Frame, enrollment: Enrollment): Promise<void> {
    const locations = parseLocations(frame);
    if (locations.length === 0) return this.refuseFrame(frame, 'malformed');

    await storeLocations(this.context, enrollment, locations);
    this.sendResult(frame, 'success');
  }

  private sendResult(frame: Frame, result: GeneralResult): void {
    this.connection.sendReply(frame, buildGeneralReply(frame, result));
  }

  private refuseFrame(frame: Frame, problem: TerminalProblem): void {
    this.context.reportProblem(problem);
    this.sendResult(
      frame,
      problem === 'malformed' || problem === 'unsupported' ? problem : 'failure',
    );
  }
}
