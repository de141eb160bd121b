import { XLSX_CONTENT_TYPE } from '@coldchain/contract';

import { getButton } from './app';

/** Starts on Home, and takes two taps besides the one in the system's picker. */
export async function importWorkbook(page, buffer) {
  await getButton(page, /^(Import orders|表格批量下单)$/).click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose a file|选择文件)$/).click();
  await (await chooser).setFiles({ name: 'orders.xlsx', mimeType: XLSX_CONTENT_TYPE, buffer });
}
