import { decodeFrame, FLAG, type Frame } from './frames';

/** About twice the longest frame, which has 2,092 bytes. */
export const MAX_BYTES_WITHOUT_FRAME = 4200;

const NO_BYTES: Buffer = Buffer.alloc(0);

/** Finds the valid frames in a byte stream, and skips whatever lies between them. */
export class FrameReader {
  /** Starts at the closing flag of the last valid frame, which can also open the next one. */
  private bytes = NO_BYTES;
  /** No unread frame starts before this offset in `bytes`. */
  private searchOffset = 0;

  appendChunk(chunk: Buffer): void {
    const isContinuation = this.bytes.length > 1 || chunk[0] !== FLAG;
    this.bytes = isContinuation ? Buffer.concat([this.bytes, chunk]) : chunk;
  }

  /** Returns undefined if the next frame is incomplete, or if the reader has overflowed. */
  readFrame(): Frame | undefined {
    let start = this.bytes.indexOf(FLAG, this.searchOffset);

    while (start >= 0) {
      this.searchOffset = start;
      const end = this.bytes.indexOf(FLAG, start + 1);
      if (end < 0 || end >= MAX_BYTES_WITHOUT_FRAME) break;

      const frame = decodeFrame(this.bytes.subarray(start + 1, end));
      if (frame) {
        this.bytes = this.bytes.subarray(end);
        this.searchOffset = 0;
        return frame;
      }
      start = end;
    }
    return undefined;
  }

  /** Call this after `readFrame` has returned undefined. If true, it returns no further frame. */
  hasOverflowed(): boolean {
    return this.bytes.length >= MAX_BYTES_WITHOUT_FRAME;
  }
}
