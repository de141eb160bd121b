import { MINUTE } from '@coldchain/domain';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { LRUCache } from 'lru-cache';

import { addToSerial, MAX_BODY_BYTES, type Frame } from './frames';

/** A resend request of 2013 cannot list more. */
export const MAX_PARTS = 255;
export const MAX_SPLIT_MESSAGES_PER_SENDER = 4;
const MAX_BUFFERED_BYTES = 32 * 1024 * 1024;
const PART_TIMEOUT = 5 * MINUTE;

type PartFrame = Frame & Required<Pick<Frame, 'part'>>;

interface SplitMessage {
  key: string;
  bodiesByIndex: Map<number, Buffer>;
}

export function isValidPart(frame: Frame): frame is PartFrame {
  const { index = 0, total = 0 } = frame.part ?? {};
  return index >= 1 && index <= total && total <= MAX_PARTS;
}

/** The parts of a message have consecutive serials. */
export function getPartSerial({ serial, part }: PartFrame, index: number): number {
  return addToSerial(serial, index - part.index);
}

function getMessageKey(frame: PartFrame): string {
  return [frame.messageId, getPartSerial(frame, 1), frame.part.total].join();
}

/** Holds the parts of every sender's split messages. A part that it has evicted is missing again. */
export class SplitMessageBuffer {
  private readonly messagesBySender = new LRUCache<object, SplitMessage[]>({
    maxSize: MAX_BUFFERED_BYTES,
    sizeCalculation: (messages) => sumBy(messages, 'bodiesByIndex.size') * MAX_BODY_BYTES,
    ttl: PART_TIMEOUT,
  });

  /** Returns the joined body if no part is missing. The parts stay until `discardMessage`. */
  addPart(sender: object, frame: PartFrame): { body?: Buffer; missingIndexes: number[] } {
    const key = getMessageKey(frame);
    const bodiesByIndex =
      this.messagesBySender.get(sender)?.find((message) => message.key === key)?.bodiesByIndex ??
      new Map<number, Buffer>();
    // A copy, because `frame.body` can be a view of a much larger buffer.
    bodiesByIndex.set(frame.part.index, Buffer.alloc(frame.body.length, frame.body));

    const messages = [...this.listOtherMessages(sender, key), { key, bodiesByIndex }];
    this.messagesBySender.set(sender, messages.slice(-MAX_SPLIT_MESSAGES_PER_SENDER));

    const indexes = range(1, frame.part.total + 1);
    const missingIndexes = indexes.filter((index) => !bodiesByIndex.has(index));
    if (missingIndexes.length > 0) return { missingIndexes };

    const body = Buffer.concat(indexes.flatMap((index) => bodiesByIndex.get(index) ?? []));
    return { body, missingIndexes };
  }

  /** Drops the message that `frame` is a part of. */
  discardMessage(sender: object, frame: PartFrame): void {
    const messages = this.listOtherMessages(sender, getMessageKey(frame));
    if (messages.length > 0) this.messagesBySender.set(sender, messages);
    else this.discardSender(sender);
  }

  discardSender(sender: object): void {
    this.messagesBySender.delete(sender);
  }

  private listOtherMessages(sender: object, key: string): SplitMessage[] {
    return this.messagesBySender.get(sender)?.filter((message) => message.key !== key) ?? [];
  }
}
