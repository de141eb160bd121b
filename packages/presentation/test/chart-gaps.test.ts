import { addMs, HOUR } from '@coldchain/domain';
import { expect, test } from 'vitest';

import { buildChartGeometry } from '../src';

const START_TIME = '2027-01-08T02:00:00.000Z';

const toRange = ([fromHour, toHour]) => ({
  from: addMs(START_TIME, fromHour * HOUR),
  to: addMs(START_TIME, toHour * HOUR),
});

function buildGeometry(gapHoursBySensor) {
  const series = Object.entries(gapHoursBySensor).map(([sensorId, gapHours]) => ({
    sensorId,
    segments: [],
    gaps: gapHours.map(toRange),
  }));
  return buildChartGeometry(
    { tempBand: 'frozen', range: toRange([0, 10]), series },
    { width: 326, height: 250, stops: [], language: 'en' },
  );
}

test('a gap is labelled with its own sensor', () => {
  const { gapMarks } = buildGeometry({ front: [], rear: [[2, 6]] });

  expect(gapMarks).toMatchObject([{ sensorId: 'rear', label: { text: 'rear' } }]);
});

test('a narrow gap has no label', () => {
  expect(buildGeometry({ rear: [[2, 2.5]] }).gapMarks[0].label).toBeUndefined();
});

test('simultaneous gaps have separate bars', () => {
  const [front, rear] = buildGeometry({ front: [[2, 6]], rear: [[2, 6]] }).gapMarks;

  expect(front.shadePath).toBe(rear.shadePath);
  expect(front.barPath).not.toBe(rear.barPath);
});
