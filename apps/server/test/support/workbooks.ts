import { unzipSync, zipSync } from 'fflate';
import times from 'lodash/times';
import writeExcelFile, { type SheetData } from 'write-excel-file/node';

export const FIRST_SHEET_PART = 'xl/worksheets/sheet1.xml';

const REGIONS = ['浙江省杭州市余杭区', '江苏省南京市江宁区', '北京市丰台区', '山东省寿光市'];

export function buildWorkbook(sheets: Record<string, SheetData>): Promise<Buffer> {
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'yyyy/m/d h:mm' })),
  ).toBuffer();
}

export function editPart(file: Buffer, name: string, editXml: (xml: string) => string): Buffer {
  const parts = unzipSync(file);
  const xml = Buffer.from(parts[name] ?? []).toString();
  return Buffer.from(zipSync({ ...parts, [name]: Buffer.from(editXml(xml)) }, { level: 1 }));
}

/** A heading row and `orderCount` complete orders, each with its own drop-off address. */
export function buildOrderRows(orderCount: number): SheetData {
  const headings = '订单号 提货时间 发货地址 收货地址 收货人 收货电话 温度 重量(吨) 体积(方) 件数';
  const rows = times(orderCount, (index) => [
    `SO-${index + 1}`,
    '明天 08:00-11:00',
    '上海市浦东新区沪南路2000号 王建国 13800000000',
    `${REGIONS[index % REGIONS.length]}物流大道${index + 1}号`,
    '李明',
    13_900_000_000 + index,
    '−18℃',
    6,
    18,
    300,
  ]);
  return [headings.split(' '), ...rows];
}

/** A small file whose sheet unpacks to `megabytes`. */
export async function buildOverCompressedWorkbook(megabytes: number): Promise<Buffer> {
  const file = await buildWorkbook({ Orders: buildOrderRows(1) });
  return editPart(file, FIRST_SHEET_PART, (xml) => xml + ' '.repeat(megabytes * 1024 * 1024));
}
