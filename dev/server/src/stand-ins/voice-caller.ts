import type { VoiceCaller, VoiceMessage } from '@coldchain/server';

export type RecordedCall = VoiceMessage & { phone: string; status: 'answered' | 'unanswered' };

export interface RecordingVoiceCaller extends VoiceCaller {
  readonly calls: RecordedCall[];
  /** Whether the next calls are answered. */
  isAnswering: boolean;
}

export function createRecordingVoiceCaller(
  onCall?: (call: RecordedCall) => void,
): RecordingVoiceCaller {
  const calls: RecordedCall[] = [];

  const caller: RecordingVoiceCaller = {
    calls,
    isAnswering: true,
    placeCall(phone, message) {
      const status = caller.isAnswering ? 'answered' : 'unanswered';
      const call: RecordedCall = { ...message, phone, status };
      calls.push(call);
      onCall?.(call);
      return Promise.resolve(String(calls.length - 1));
    },
    getCallStatus: ({ providerRef }) =>
      Promise.resolve(calls[Number(providerRef)]?.status ?? 'pending'),
  };
  return caller;
}
