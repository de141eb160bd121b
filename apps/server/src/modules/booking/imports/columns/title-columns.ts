import type { ColumnMeaning } from '@coldchain/contract';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { Table } from '../find-table';
import type { SheetRow } from '../sheets/sheet';
import { parsePeriod } from '../values/periods';
import { findSide, getMeaning, type ValueColumn } from './column';
import { interpretHeading } from './interpret-heading';

const LABEL_PATTERN = /(?:^|\s)(\p{Script=Han}{2,8}|[a-z][a-z ]{1,20}) ?[:：]/iu;
/** Above the headings, 日期 alone can be the day on which the sheet was made. */
const BARE_TIME_PATTERN = /^(?:日期|时间|date|time)/i;

interface TitleValue {
  meaning: ColumnMeaning;
  text: string;
}

/** A label such as 电话 is the pickup's if it follows one of the pickup's. */
function listTitleValues({ cells }: SheetRow): TitleValue[] {
  const [, ...labelsAndTexts] = uniq(compact(cells)).join('\n').split(LABEL_PATTERN);
  let followsPickup = false;

  return chunk(labelsAndTexts, 2).flatMap(([label = '', rest = '']) => {
    const options = interpretHeading(label)?.options ?? [];
    const meaning =
      options.length === 1
        ? options[0]
        : options.find((option) => followsPickup && /^pickup(?:Contact|Phone)$/.test(option));
    followsPickup = /^pickup(?:Address|Contact)$/.test(meaning ?? '');

    const [text] = rest.trim().split('\n');
    return meaning && text && !BARE_TIME_PATTERN.test(label) ? { meaning, text } : [];
  });
}

/** What the title rows state for every order, as in 发货日期：1月12日. `columns` take precedence. */
export function listTitleColumns(
  { titleRows, rows }: Table,
  columns: ValueColumn[],
  today: string,
): ValueColumn[] {
  function isApplicable({ meaning, text }: TitleValue): boolean {
    if (meaning === 'pickupTime') return parsePeriod(text, today) !== undefined;
    if (meaning === 'temperature') return !columns.map(getMeaning).includes(meaning);
    return (
      /^pickup(?:Address|Contact|Phone)$/.test(meaning) && !columns.map(findSide).includes('pickup')
    );
  }

  const titleValues = uniqBy(titleRows.flatMap(listTitleValues).filter(isApplicable), 'meaning');
  return titleValues.map(({ meaning, text }) => ({
    options: [meaning],
    rank: 0,
    level: 0,
    stopSeq: 1,
    index: -1,
    values: rows.map(() => text),
  }));
}
