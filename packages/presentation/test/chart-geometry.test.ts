import { addMs, MINUTE, TEMP_BANDS } from '@coldchain/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildChartGeometry, findNearestPoint } from '../src';

/** 22:00 in China. */
const START_TIME = '2027-01-08T14:00:00.000Z';

const getTimeAtMinute = (minute) => addMs(START_TIME, minute * MINUTE);
const toSample = ([minute, celsius]) => ({ timeMs: Date.parse(getTimeAtMinute(minute)), celsius });
const countSubpaths = (path) => path.split('M').length - 1;
const listTimeLabels = ({ labels, plot }) =>
  labels.filter(({ y, anchor }) => anchor === 'middle' && y > plot.bottom);

function buildGeometry({
  segments = [],
  tempBand = 'frozen',
  durationMinutes = 240,
  stops = [],
  width = 326,
}) {
  const series = [
    { sensorId: 'front', segments: segments.map((tuples) => tuples.map(toSample)), gaps: [] },
  ];
  const range = { from: START_TIME, to: getTimeAtMinute(durationMinutes) };
  return buildChartGeometry(
    { tempBand, range, series },
    { width, height: 250, stops, language: 'en' },
  );
}

test('the time axis shows China Standard Time and each new day', () => {
  const texts = listTimeLabels(buildGeometry({})).map(({ text }) => text);

  expect(texts).toEqual(['22:00', '8 Jan', '23:00', '00:00', '9 Jan', '01:00', '02:00']);
});

test('the time axis has a label for any duration on the narrowest screen', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(2000), fc.nat(500_000)), (durationMinutes) => {
      expect(listTimeLabels(buildGeometry({ durationMinutes, width: 256 }))).not.toEqual([]);
    }),
  );
});

test('readings beyond either edge of the band are red, and those on an edge are not', () => {
  const segments = [
    [
      [0, -0.1],
      [1, 0],
      [2, 4],
      [3, 4.1],
    ],
  ];

  expect(countSubpaths(buildGeometry({ tempBand: 'chilled', segments }).outOfBandPath)).toBe(2);
});

test('the line is not drawn between segments', () => {
  const segments = [
    [
      [0, -20],
      [1, -20],
    ],
    [
      [60, -20],
      [61, -20],
    ],
  ];

  expect(countSubpaths(buildGeometry({ segments }).lines[0].path)).toBe(2);
});

test('every point lies inside the plot', () => {
  const tupleArbitrary = fc.tuple(fc.nat(240), fc.double({ min: -70, max: 70, noNaN: true }));

  fc.assert(
    fc.property(fc.constantFrom(...TEMP_BANDS), fc.array(tupleArbitrary), (tempBand, tuples) => {
      const { plot, points } = buildGeometry({ tempBand, segments: [tuples] });
      const isOutside = ({ x, y }) =>
        x < plot.left || x > plot.right || y < plot.top || y > plot.bottom;

      expect(points.filter(isOutside)).toEqual([]);
    }),
  );
});

test('stops that are close in time share a mark', () => {
  const stops = [60, 200, 202, 204].map((minute, index) => ({
    seq: index + 1,
    arrivedAt: getTimeAtMinute(minute),
  }));

  const { stopPath, labels } = buildGeometry({ stops });

  expect(countSubpaths(stopPath)).toBe(2);
  expect(labels.slice(-2)).toMatchObject([{ text: '1' }, { text: '2–4' }]);
});

test('a touch beside a narrow spike selects the spike', () => {
  const { points } = buildGeometry({
    segments: [
      [
        [100, -20],
        [101, -12],
        [102, -20],
      ],
    ],
  });
  const spike = points[1];

  expect(findNearestPoint(points, { x: spike.x + 5, y: spike.y + 10 })).toBe(spike);
});
