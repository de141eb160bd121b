/** The entry point of the subprocess that reads and writes files. */
import { serveTasks } from '../platform/heavy-work/serve-tasks';

const FILE_TASKS = {
  isReadableFile: async () =>
    (await import('../modules/billing/invoices/is-readable-file')).isReadableFile,
  normalizeImage: async () =>
    (await import('../modules/dispatch/receipts/normalize-image')).normalizeImage,
  readImport: async () => (await import('../modules/booking/imports/read-import')).readImport,
  renderReceipt: async () => (await import('../views/reports/pdf/render-receipt')).renderReceipt,
  renderReport: async () => (await import('../views/reports/pdf/render-report')).renderReport,
  writePayablesWorkbook: async () =>
    (await import('../modules/billing/payables/write-workbook')).writePayablesWorkbook,
  writeTemplate: async () =>
    (await import('../modules/booking/imports/write-template')).writeTemplate,
  writeStatementWorkbook: async () =>
    (await import('../modules/billing/statements/write-workbook')).writeStatementWorkbook,
};
export type FileTasks = typeof FILE_TASKS;

serveTasks(FILE_TASKS);
