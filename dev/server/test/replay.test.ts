import { expect, onTestFinished, test } from 'vitest';

import { createScratchStack } from '../src';
import { parseLog } from '../src/replay/parse-log';
import { replayLog } from '../src/replay/replay-log';

const HEADER = 'at,sensor_id,celsius\n';
const parseText = (text) => parseLog(Buffer.from(text));

test.each([
  ['the documented format', `${HEADER}2027-01-08T02:00:00Z,front,-12.5`],
  ['semicolons and a decimal comma', 'at;sensor_id;celsius\r\n2027-01-08T02:00:00Z;front;-12,5'],
  [
    'a title, empty rows and a BOM',
    `\ufeffTruck 7\n,,\n${HEADER}\n2027-01-08T02:00:00Z,front,-12.5`,
  ],
  ['reordered columns in another case', 'Celsius\tSensor ID\tAT\n-12.5\tfront\t2027-01-08T02:00Z'],
  ['a row of units and an exponent', `${HEADER},,°C\n2027-01-08T02:00:00Z,front,-1.25E+01`],
  ['a spreadsheet date without an offset', `${HEADER}2027/1/8 10:00,front,-12.5`],
])('parseLog accepts %s', (_, text) => {
  expect(parseText(text)).toMatchObject([
    { at: '2027-01-08T02:00:00.000Z', sensorId: 'front', celsius: -12.5 },
  ]);
});

test.each([
  [`${HEADER}01/08/2027 10:00,front,-12`, 'Line 2: at "01/08/2027 10:00" is not a timestamp'],
  [`${HEADER}2027-01-08T02:00:00Z,front,-12,5`, 'Line 2: it has more columns than the header'],
  [`${HEADER}2027-01-08T02:00:00Z,front,`, 'Line 2: celsius "" is not a number'],
  ['time,value\n', 'no header row'],
])('parseLog rejects %j', (text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('replayLog finds an excursion in a log that is out of order and spans two months', async () => {
  const stack = await createScratchStack({ getBaseTimeMs: () => 0 });
  onTestFinished(() => stack.close());
  await stack.listen();
  const log = parseText(`${HEADER}2022-06-01T00:05:00Z,front,-12\n2022-05-31T23:54:00Z,front,-12`);

  expect(await replayLog(stack, log, 'frozen')).toMatchObject([
    { sensorId: 'front', seconds: 660 },
  ]);
});
