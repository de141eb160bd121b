import type { ParsedAddress } from '@coldchain/contract';
import { MAX_PASTED_TEXT_LENGTH } from '@coldchain/domain';

import { classifySegments } from './classify-segments';
import { findLabels } from './find-labels';
import { findPhones } from './find-phones';
import { findRegion } from './find-region';
import { collapseSpaces, normalizeText, toSimplified } from './normalize-text';
import { splitSegments } from './segments';
import { maskSpans, sliceSpan, type Span } from './spans';

function readField(text: string, spans: Span[]): string | null {
  return collapseSpaces(spans.map((span) => sliceSpan(text, span)).join(' ')) || null;
}

/**
 * Each step masks the text that it recognizes, so later steps see less. Matching runs on simplified
 * characters; the name and the street are returned in the script of `input`.
 */
export function parseAddress(input: string): ParsedAddress {
  // NFKC can expand one character into eighteen.
  const original = normalizeText(input).slice(0, MAX_PASTED_TEXT_LENGTH);
  const simplified = toSimplified(original);

  const phones = findPhones(simplified);
  const labels = findLabels(maskSpans(simplified, phones));
  const content = maskSpans(simplified, [...phones, ...labels]);
  const region = findRegion(content);
  const regions = region.span ? [region.span] : [];
  const { name, street } = classifySegments(splitSegments(content, { phones, labels, regions }));

  return {
    contactName: name ? readField(original, [name]) : null,
    contactPhone: phones[0]?.digits ?? null,
    ...region.names,
    text: readField(original, street),
  };
}
