import { MINUTE } from '@coldchain/domain';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';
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
  storedCount: number;
}

/** The parts of a message from the first one up to any that is missing. */
interface JoinedParts {
  body: Buffer;
  partCount: number;
  /** How many of them are stored, and their size. */
  storedCount: number;
  storedBytes: number;
  /** The missing parts that precede the added one. */
  missingIndexes: number[];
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

function joinParts(
  { bodiesByIndex, storedCount }: SplitMessage,
  addedPart: PartFrame['part'],
): JoinedParts {
  const indexes = takeWhile(range(1, addedPart.total + 1), (index) => bodiesByIndex.has(index));
  const bodies = indexes.flatMap((index) => bodiesByIndex.get(index) ?? []);
  return {
    body: Buffer.concat(bodies),
    partCount: bodies.length,
    storedCount,
    storedBytes: sumBy(bodies.slice(0, storedCount), 'length'),
    missingIndexes: range(1, addedPart.index).filter((index) => !bodiesByIndex.has(index)),
  };
}

/** Holds the parts of every sender's split messages. A part that it has evicted is missing again. */
export class SplitMessageBuffer {
  private readonly messagesBySender = new LRUCache<object, SplitMessage[]>({
    maxSize: MAX_BUFFERED_BYTES,
    sizeCalculation: (messages) => sumBy(messages, 'bodiesByIndex.size') * MAX_BODY_BYTES,
    ttl: PART_TIMEOUT,
  });

  /** The parts stay until `markStored` is called with the last one. */
  addPart(sender: object, frame: PartFrame): JoinedParts {
    const key = getMessageKey(frame);
    const message = this.findMessage(sender, key) ?? {
      key,
      bodiesByIndex: new Map<number, Buffer>(),
      storedCount: 0,
    };
    // A copy, because `frame.body` can be a view of a much larger buffer.
    message.bodiesByIndex.set(frame.part.index, Buffer.alloc(frame.body.length, frame.body));

    const messages = [...this.listOtherMessages(sender, key), message];
    this.messagesBySender.set(sender, messages.slice(-MAX_SPLIT_MESSAGES_PER_SENDER));
    return joinParts(message, frame.part);
  }

  /** Records that the first `partCount` parts of the message of `frame` are stored. */
  markStored(sender: object, frame: PartFrame, partCount: number): void {
    const message = this.findMessage(sender, getMessageKey(frame));
    if (!message) return;

    message.storedCount = partCount;
    if (partCount < frame.part.total) return;

    const messages = this.listOtherMessages(sender, message.key);
    if (messages.length > 0) this.messagesBySender.set(sender, messages);
    else this.discardSender(sender);
  }

  discardSender(sender: object): void {
    this.messagesBySender.delete(sender);
  }

  private findMessage(sender: object, key: string): SplitMessage | undefined {
    return this.messagesBySender.get(sender)?.find((message) => message.key === key);
  }

  private listOtherMessages(sender: object, key: string): SplitMessage[] {
    return this.messagesBySender.get(sender)?.filter((message) => message.key !== key) ?? [];
  }
}
