const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface CellPosition {
  rowNumber: number;
  columnIndex: number;
}

/** `B3` has `rowNumber` 3 and `columnIndex` 1. */
export function parseCellReference(reference: string): CellPosition {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/.exec(reference) ?? [];
  if (!letters) throw new Error(`reference ${reference} is not a cell`);

  const columnNumber = letters
    .split('')
    .reduce((total, letter) => total * LETTERS.length + LETTERS.indexOf(letter) + 1, 0);
  return { rowNumber: Number(digits), columnIndex: columnNumber - 1 };
}

export function formatColumnLetter(columnIndex: number): string {
  if (columnIndex < 0) return '';

  const prefix = formatColumnLetter(Math.floor(columnIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}
