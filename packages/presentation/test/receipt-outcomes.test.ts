import { expect, test } from 'vitest';

import { describeFindings } from '../src';

test.for([
  [{ outcome: 'intact', notes: null }, 'Intact'],
  [{ outcome: null, notes: null }, 'Not stated'],
  [{ notes: 'Thawed' }, 'Exception noted: Thawed'],
  [{ outcome: 'intact', pieces: 200, notes: 'Thawed' }, 'Exception noted: Thawed'],
  [{ outcome: 'damaged', pieces: 1, notes: null }, 'Goods damaged · 1 piece'],
  [{ outcome: 'refused', pieces: 1200, notes: 'Thawed' }, 'Goods refused · 1,200 pieces: Thawed'],
  [{ outcome: 'seized', notes: null }, 'Delivery exception'],
])('%j is described as %s', ([findings, text]) => {
  expect(describeFindings(findings, 'en')).toBe(text);
});
