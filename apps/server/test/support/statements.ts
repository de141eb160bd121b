import { readBytes, readWorkbook } from './files';

const START_MONTH = '2027-01';

export const getStatementTotals = ({ api }, month = START_MONTH) =>
  api.getStatementTotals({ params: { month } });

export async function readStatementSheets({ api }, { month = START_MONTH, language = 'en' } = {}) {
  const request = api.getStatementWorkbook({ params: { month }, query: { language } });
  return readWorkbook(await readBytes(request));
}
