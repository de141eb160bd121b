import type { ParsedAddress } from '@coldchain/contract';
import { MAX_PASTED_TEXT_LENGTH } from '@coldchain/domain';
import compact from 'lodash/compact';

import { classifySegments } from './classify-segments';
import { findLabels } from './find-labels';
import { findPhones, findRelayCodes } from './find-phones';
import { findRegion } from './find-region';
import { findNoise, findSenders } from './find-remarks';
import { listUnplacedText } from './list-unplaced-text';
import { isTypicalName, normalizeNameDots } from './name-patterns';
import { collapseSpaces, normalizeText, toSimplified } from './normalize-text';
import { splitSegments } from './segments';
import { selectPhones } from './select-phones';
import { omitRepeatedLocality } from './select-street';
import { maskSpans, sliceSpan, type Span } from './spans';

function readField(text: string, spans: Span[]): string {
  return collapseSpaces(spans.map((span) => sliceSpan(text, span)).join(' '));
}

/** A chat message that names no contact is taken to be about its sender. */
function findSenderName(text: string, [sender, ...otherSenders]: Span[]): Span | undefined {
  const isName = sender && otherSenders.length === 0 && isTypicalName(sliceSpan(text, sender));
  return isName ? sender : undefined;
}

/**
 * Each step masks the text that it recognizes, so later steps see less. Matching runs on simplified
 * characters; the name, the street and the unplaced text are returned in the script of `input`.
 */
export function parseAddress(input: string): ParsedAddress {
  // NFKC can expand one character into eighteen. What exceeds the limit is returned as unplaced.
  const original = normalizeText(input);
  const text = toSimplified(original.slice(0, MAX_PASTED_TEXT_LENGTH));

  const phones = findPhones(text);
  const relayCodes = findRelayCodes(maskSpans(text, phones));
  const numbers = [...phones, ...relayCodes];
  const noise = findNoise(maskSpans(text, numbers));
  const labels = findLabels(maskSpans(text, [...numbers, ...noise]), phones);
  const senders = findSenders(maskSpans(text, [...numbers, ...labels]));
  const content = maskSpans(text, [...numbers, ...noise, ...labels, ...senders]);
  const region = findRegion(content);

  const layout = {
    text: maskSpans(text, [...labels, ...relayCodes]),
    phones,
    labels,
    regions: region.spans,
  };
  const segments = splitSegments(maskSpans(content, region.overriddenSpans), layout);
  const reading = classifySegments(segments, layout);
  const name = reading.name ?? findSenderName(text, senders);
  const contactPhones = selectPhones(layout, reading, relayCodes);
  const placed = compact([name, ...reading.street, ...region.spans, ...contactPhones.spans]);

  return {
    contactName: name ? normalizeNameDots(readField(original, [name])) : null,
    ...contactPhones.fields,
    ...region.names,
    text: readField(original, omitRepeatedLocality(reading.street)) || null,
    unplaced: listUnplacedText(original, placed, labels),
  };
}
