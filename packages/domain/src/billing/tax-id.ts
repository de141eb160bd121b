/** GB 32100-2015 omits I, O, S, V and Z. A character's value is its index. */
const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const WEIGHTS = [1, 3, 9, 27, 19, 26, 16, 17, 20, 29, 25, 13, 8, 24, 10, 30, 28];

/** `taxId` must be normalized with `normalizeCode`. */
export function isTaxId(taxId: string): boolean {
  return /^[0-9A-Z]{18}$/.test(taxId);
}

/** Some real codes fail the GB 32100 checksum, so a failure may warn but must never block. */
export function hasValidTaxIdChecksum(taxId: string): boolean {
  if (!isTaxId(taxId) || [...taxId].some((character) => !ALPHABET.includes(character)))
    return false;

  const weightedSum = WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * ALPHABET.indexOf(taxId.charAt(index)),
    0,
  );
  const checkValue = ALPHABET.indexOf(taxId.charAt(WEIGHTS.length));
  return (weightedSum + checkValue) % ALPHABET.length === 0;
}
