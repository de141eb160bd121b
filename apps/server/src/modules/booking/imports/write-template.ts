import { MAX_IMPORT_ROWS, XLSX_CONTENT_TYPE } from '@coldchain/contract';
import { GOODS_CATEGORIES, SERVICE_TYPES, TEMP_BANDS, type Language } from '@coldchain/domain';
import { COLUMN_TERMS, TERMS } from '@coldchain/presentation';
import times from 'lodash/times';
import writeExcelFile, { type CellObject } from 'write-excel-file/node';

import type { FileReply } from '../../../platform/http/routes';
import { TEMPLATE_COLUMNS } from './template-columns';

const NAMES = {
  en: { orders: 'Orders', help: 'How to fill it in', file: 'order-template.xlsx' },
  zh: { orders: '运单', help: '填写说明', file: '批量下单模板.xlsx' },
};

/** In any other format, a spreadsheet turns 2-8 into a date and drops a landline's leading zero. */
const TEXT_CELL = { type: String, format: '@' } as const;

function listHelpLines(language: Language): string[] {
  const joinTerms = (keys: readonly (keyof typeof TERMS)[]): string =>
    keys.map((key) => TERMS[key][language]).join(' / ');

  return {
    en: [
      `Write one order per row, up to ${MAX_IMPORT_ROWS}. You see the prices before anything is booked.`,
      'Start each address with its province, city and district, in Chinese.',
      'If all orders have the same pickup, service or category, leave those columns empty. The app asks once.',
      `Temperature: ${joinTerms(TEMP_BANDS)}, or a range such as 2~8℃`,
      `Goods category: ${joinTerms(GOODS_CATEGORIES)}`,
      `Service: ${joinTerms(SERVICE_TYPES)}`,
      'Reference, goods name, latest arrival, declared value and note are optional. A declared value adds an insurance fee.',
      'For a second stop, add the columns Drop-off address 2, Drop-off contact 2 and Drop-off phone 2.',
    ],
    zh: [
      `每行一单，最多 ${MAX_IMPORT_ROWS} 单。导入后先看报价，确认后才会下单。`,
      '地址请从省、市、区写起。',
      '各单的装货地、服务类型或货物类别相同时，整列可留空，导入时只需选择一次。',
      `温度要求：${joinTerms(TEMP_BANDS)}，或填写范围，如 2~8℃`,
      `货物类别：${joinTerms(GOODS_CATEGORIES)}`,
      `服务类型：${joinTerms(SERVICE_TYPES)}`,
      '自定义单号、货物名称、最晚送达时间、声明价值和备注为选填。填写声明价值将收取保价费。',
      '如有第二个卸货地，请增加“卸货地址2”“收货人2”“收货人电话2”三列。',
    ],
  }[language];
}

export async function writeTemplate(language: Language): Promise<FileReply> {
  const names = NAMES[language];
  const headingCells = TEMPLATE_COLUMNS.map(({ meaning }): CellObject => ({
    value: COLUMN_TERMS[meaning][language],
    fontWeight: 'bold',
    bottomBorderStyle: 'thin',
  }));
  const sampleCells = TEMPLATE_COLUMNS.map(({ sample }): CellObject => ({
    ...TEXT_CELL,
    value: typeof sample === 'string' ? sample : sample[language],
    fontStyle: 'italic',
  }));
  const emptyRows = times(MAX_IMPORT_ROWS, () => TEMPLATE_COLUMNS.map((): CellObject => TEXT_CELL));

  const content = await writeExcelFile([
    {
      sheet: names.orders,
      stickyRowsCount: 1,
      columns: TEMPLATE_COLUMNS.map(({ width }) => ({ width })),
      data: [headingCells, sampleCells, ...emptyRows],
    },
    {
      sheet: names.help,
      columns: [{ width: 110 }],
      data: listHelpLines(language).map((line) => [line]),
    },
  ]).toBuffer();
  return { contentType: XLSX_CONTENT_TYPE, content, fileName: names.file };
}
