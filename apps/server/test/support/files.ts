import zipObject from 'lodash/zipObject';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

export async function readBytes(request) {
  return Buffer.from(await (await request).arrayBuffer());
}

/** Returns each sheet of an .xlsx file as objects keyed by its header row. */
export async function readWorkbook(file) {
  const sheets = await readExcelFile(file);
  return sheets.map(({ data: [headers, ...rows] }) => rows.map((row) => zipObject(headers, row)));
}

/** The text of a PDF response, without white space. */
export async function readCompactText(response) {
  const { text } = await extractText(await (await response).arrayBuffer(), { mergePages: true });
  return text.replace(/\s/g, '');
}

export const readReportText = ({ shipper, params }, language) =>
  readCompactText(shipper.api.getTemperatureReport({ params, query: { language } }));
