import { estimateStraightLineLeg, type Leg, type Point } from '@coldchain/domain';

import type { Context } from '../../platform/context';
import { callExternalService } from '../../platform/external-call';

/** Falls back to the straight-line estimate if the distance provider fails. */
export function measureLeg(context: Context, from: Point, to: Point): Promise<Leg> {
  return callExternalService(context, 'The distance provider', () =>
    context.distanceProvider.measureLeg(from, to),
  ).catch(() => estimateStraightLineLeg(from, to));
}
