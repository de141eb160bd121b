import type { Feature } from '../../../platform/feature';
import { defineJob } from '../../../platform/jobs/jobs';
import { processDetectionQueue } from './detect-excursions';
import { PROCESS_BACKLOG_JOB, processBacklog } from './detection-backlog';
import { RECHECK_REPORTS_JOB, recheckReports } from './monitoring-window';
import { defineOrderHandler } from './order-isolation';
import { CHECK_SENSORS_JOB, checkOrderSensors, runDueSensorChecks } from './sensor-checks';

const DETECTION_INTERVAL_MS = 400;
/** More than one, so that an order whose step times out does not stop the others. */
const MAX_CONCURRENT_BACKLOG_STEPS = 2;
/** An alert takes dozens of database round trips. Without pauses, each would wait for a backlog step. */
const BACKLOG_DUTY_CYCLE = 0.5;

export const detectionFeature: Feature = {
  tasks: [
    {
      name: 'detect-excursions',
      intervalMs: DETECTION_INTERVAL_MS,
      runNext: processDetectionQueue,
    },
    { name: 'run-sensor-checks', intervalMs: DETECTION_INTERVAL_MS, runNext: runDueSensorChecks },
    {
      ...defineJob(
        PROCESS_BACKLOG_JOB,
        defineOrderHandler(processBacklog),
        MAX_CONCURRENT_BACKLOG_STEPS,
      ),
      maxDutyCycle: BACKLOG_DUTY_CYCLE,
    },
    defineJob(CHECK_SENSORS_JOB, defineOrderHandler(checkOrderSensors)),
    defineJob(RECHECK_REPORTS_JOB, defineOrderHandler(recheckReports)),
  ],
};
