import type { Feature } from '../../platform/feature';
import { defineJob } from '../../platform/jobs/jobs';
import { CHECK_SENSORS_JOB, checkSensors } from './check-sensors';
import { detectExcursions } from './detect-excursions';

export const detectionFeature: Feature = {
  tasks: [
    { name: 'detect-excursions', runNext: detectExcursions },
    defineJob(CHECK_SENSORS_JOB, checkSensors),
  ],
};
