import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

const ROOT_URL = new URL('../../../', import.meta.url);
const SOURCE_DIRECTORIES = ['apps/mobile/src', 'apps/server/src', 'packages/presentation/src'];

const SYNONYMS_BY_TERM = {
  温度告警: /报警|警报|预警/,
  我已知晓: /确认告警|已知悉/,
  探头: /传感器|探针/,
  声明价值: /保价金额|申报价值|货值/,
  导出温度记录: /(分享|导出) ?CSV/,
  隐私政策: /隐私(说明|声明|协议|条款)/,
  卸货地: /卸货点/,
  承运方: /承运[商人]/,
  收货人: /收货方/,
  开户行: /开户银行/,
  汇款: /打款/,
  理赔: /索赔/,
  赔付上限: /赔[偿付]限额|最高赔/,
};

const stringTables = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(new URL(directory, ROOT_URL), { recursive: true }).map(
    (name) => `${directory}/${name}`,
  ),
)
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => ({ path, source: readFileSync(new URL(path, ROOT_URL), 'utf8') }))
  .filter(({ source }) => source.includes('zh: '));

const listMatchingPaths = (pattern) =>
  stringTables.filter(({ source }) => source.match(pattern)).map(({ path }) => path);

test.each(Object.entries(SYNONYMS_BY_TERM))(
  'the string tables say %s and never %s',
  (term, synonyms) => {
    expect(listMatchingPaths(term)).not.toEqual([]);
    expect(listMatchingPaths(synonyms)).toEqual([]);
  },
);
