import round from 'lodash/round';

import { MIN_RANGE_WIDTH_CELSIUS, RANGE_DECIMALS } from '../booking/orders/temp-range';
import { getTempLimits, MAX_PLAUSIBLE_CELSIUS, type TempTarget } from '../common/temp-limits';

const SETPOINT_MARGIN_CELSIUS = MIN_RANGE_WIDTH_CELSIUS / 2;

/** The temperatures that a vehicle can be set to. Both are finite, because they are stored as JSON. */
export interface Setpoints {
  minSetpointCelsius: number;
  maxSetpointCelsius: number;
}

/** The setpoints that keep all of `loads` within their limits. */
export function computeSetpoints(loads: readonly TempTarget[]): Setpoints {
  const limits = loads.map(getTempLimits);
  const minimums = limits.map(({ min }) => min + SETPOINT_MARGIN_CELSIUS);
  const maximums = limits.map(({ max }) => max - SETPOINT_MARGIN_CELSIUS);

  return {
    minSetpointCelsius: round(Math.max(-MAX_PLAUSIBLE_CELSIUS, ...minimums), RANGE_DECIMALS),
    maxSetpointCelsius: round(Math.min(MAX_PLAUSIBLE_CELSIUS, ...maximums), RANGE_DECIMALS),
  };
}

export function haveCommonSetpoint(first: Setpoints, second: Setpoints): boolean {
  return (
    Math.max(first.minSetpointCelsius, second.minSetpointCelsius) <=
    Math.min(first.maxSetpointCelsius, second.maxSetpointCelsius)
  );
}
