import type { Feature } from '../../platform/feature';
import { defineJob } from '../../platform/jobs/jobs';
import { CHECK_SENSORS_JOB, checkSensors } from './check-sensors';
import { processDetectionQueue, recomputeOrder, RETRY_DETECTION_JOB } from './detect-excursions';
import { APPLY_WINDOW_END_JOB, APPLY_WINDOW_START_JOB } from './monitoring-window';

const DETECTION_INTERVAL_MS = 400;

export const detectionFeature: Feature = {
  tasks: [
    {
      name: 'detect-excursions',
      intervalMs: DETECTION_INTERVAL_MS,
      runNext: processDetectionQueue,
    },
    defineJob(CHECK_SENSORS_JOB, checkSensors),
    defineJob(RETRY_DETECTION_JOB, (context, id) => recomputeOrder(context, id, 'pickedUpAt')),
    defineJob(APPLY_WINDOW_START_JOB, (context, id) => recomputeOrder(context, id, 'pickedUpAt')),
    defineJob(APPLY_WINDOW_END_JOB, (context, id) => recomputeOrder(context, id, 'unloadedAt')),
  ],
};
