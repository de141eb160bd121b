import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasValidTaxIdChecksum, isTaxId } from '../../src';

const ALPHABET = [...'0123456789ABCDEFGHJKLMNPQRTUWXY'];
const VALID_TAX_ID = '91310112087994932F';

test.for([VALID_TAX_ID, '911522010783762860'])('%s passes the checksum', (taxId) => {
  expect(hasValidTaxIdChecksum(taxId)).toBe(true);
});

test('91350203M0001QKT19 fails the checksum but is a tax ID', () => {
  expect(hasValidTaxIdChecksum('91350203M0001QKT19')).toBe(false);
  expect(isTaxId('91350203M0001QKT19')).toBe(true);
});

test('every 17-character prefix has exactly one check character', () => {
  const prefixes = fc.string({ unit: fc.constantFrom(...ALPHABET), minLength: 17, maxLength: 17 });

  fc.assert(
    fc.property(prefixes, (prefix) => {
      expect(ALPHABET.filter((check) => hasValidTaxIdChecksum(prefix + check))).toHaveLength(1);
    }),
  );
});

test('the checksum detects any one mistyped character', () => {
  fc.assert(
    fc.property(fc.nat(17), fc.constantFrom(...ALPHABET, ...'IOSVZ'), (index, character) => {
      fc.pre(character !== VALID_TAX_ID[index]);

      expect(hasValidTaxIdChecksum([...VALID_TAX_ID].with(index, character).join(''))).toBe(false);
    }),
  );
});
