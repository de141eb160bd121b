/** What a client needs to speak JT/T 808. */
export { FrameReader } from './frame-reader';
export { addToSerial, encodeFrame, type Frame } from './frames';
export { EXTRA_IDS, NO_PROBE, STATUS_BITS } from './locations';
export {
  GENERAL_RESULTS,
  MESSAGE_IDS,
  REGISTRATION_RESULTS,
  toWordBytes,
  type Message,
} from './messages';
