/** Money is whole fen everywhere: in code, in the database and in the API. */
export type Fen = number;

const FACTOR_SCALE = 1_000_000n;

/** Multiplies decimals of up to six places exactly, then rounds once, half up, to a whole fen. */
export function multiplyToFen(...factors: number[]): Fen {
  const numerator = factors
    .map((factor) => BigInt(factor.toFixed(6).replace('.', '')))
    .reduce((product, factor) => product * factor, 1n);
  const denominator = factors.reduce((product) => product * FACTOR_SCALE, 1n);

  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** The part at `index` of `totalFen` divided into `count` parts that differ by at most one fen. */
export function getEqualShareFen(totalFen: Fen, count: number, index: number): Fen {
  return Math.floor(totalFen / count) + (index < totalFen % count ? 1 : 0);
}

/** `7746.00`: yuan as a plain decimal, for files and payment providers. */
export function toYuanDecimal(fen: Fen): string {
  const digits = String(Math.abs(fen)).padStart(3, '0');
  return `${fen < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `¥7,746.00`, or `−¥100.00` for a deduction. */
export function formatYuan(fen: Fen): string {
  const grouped = toYuanDecimal(Math.abs(fen)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${fen < 0 ? '−' : ''}¥${grouped}`;
}
