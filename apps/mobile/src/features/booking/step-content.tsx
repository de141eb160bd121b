import type { ComponentType, ReactNode } from 'react';

import { DraftCutoffBanner } from './draft-cutoff-banner';
import type { StepName } from './step-names';
import { ArrivalCard } from './steps/arrival-card';
import { CouponStep } from './steps/coupon-step';
import { ExtrasStep } from './steps/extras-step';
import { GoodsStep } from './steps/goods-step';
import { RouteStep } from './steps/route-step';
import { ServiceStep } from './steps/service-step';
import type { StepProps } from './steps/step-props';
import { SummaryStep } from './steps/summary-step';
import { VehicleStep } from './steps/vehicle-step';
import { WindowStep } from './steps/window-step';

const STEP_COMPONENTS: Record<StepName, ComponentType<StepProps>> = {
  service: ServiceStep,
  route: RouteStep,
  goods: GoodsStep,
  vehicle: VehicleStep,
  window: WindowStep,
  extras: ExtrasStep,
  coupon: CouponStep,
  summary: SummaryStep,
};

export function StepContent({ step, ...props }: StepProps & { step: StepName }): ReactNode {
  const Step = STEP_COMPONENTS[step];

  return (
    <>
      {step === 'window' && <DraftCutoffBanner />}
      <Step {...props} />
      {step === 'window' && <ArrivalCard values={props.values} />}
    </>
  );
}
