import { ApiError } from '@coldchain/contract';
import { Fragment, type ReactNode } from 'react';

import { useConfig } from '../../../api/config';
import { defineStrings } from '../../../i18n/define-strings';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { LinkRow } from '../../../ui/rows';
import { Caption } from '../../../ui/text';
import { QuotedClaimLimit } from '../../claims/claim-limit';
import { PriceBreakdown } from '../../orders/price-breakdown';
import { useDraft } from '../draft';
import { DraftCutoffBanner, useMissedDeparture } from '../draft-cutoff-banner';
import { useDraftNavigation } from '../draft-navigation';
import { useDraftPrice, useQuoteRequest } from '../draft-price';
import { findDraftRouteProblem, isStepComplete, listSteps } from '../draft-validation';
import type { StepName } from '../step-names';
import { useStepSummaries } from '../step-summaries';
import { useBookingStrings } from '../strings';
import { AddressOffers } from './address-offers';
import { AlternativeServices } from './alternative-services';
import { ArrivalCard } from './arrival-card';
import { BookedReferenceBanner } from './booked-reference-banner';
import { RouteProblemBanner } from './route-problem-banner';
import { RouteSummary } from './route-summary';
import { ShorterRouteOffer } from './shorter-route-offer';
import { SplitAdviceBanner } from './split-advice-banner';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  price: { en: 'Price', zh: '费用明细' },
  incomplete: { en: 'Still needed: {{steps}}', zh: '请先完善：{{steps}}' },
});

interface SummaryStepProps extends Pick<StepProps, 'values'> {
  omittedStep?: StepName;
  /** Fields to fill in, shown below the addresses. */
  children?: ReactNode;
}

export function SummaryStep({ values, omittedStep, children }: SummaryStepProps): ReactNode {
  const t = useStrings();
  const bookingStrings = useBookingStrings();
  const { openStep } = useDraftNavigation();
  const quoteRequest = useQuoteRequest();
  const priceQuery = useDraftPrice();
  const quoteError = priceQuery.error instanceof ApiError ? priceQuery.error : null;
  const routeProblem =
    findDraftRouteProblem(useDraft(), useConfig()) ?? quoteError?.details.routeProblem;
  const summaries = useStepSummaries(values);
  const steps = listSteps(values).filter((step) => step !== 'summary');
  const stepWithOwnBanner = useMissedDeparture() ? 'window' : null;
  const incompleteSteps = steps.filter(
    (step) => step !== stepWithOwnBanner && !isStepComplete(step, values),
  );
  const rowSteps = steps.filter((step) => step !== 'route' && step !== omittedStep);

  return (
    <>
      {routeProblem && <RouteProblemBanner problem={routeProblem} />}
      <DraftCutoffBanner onChoose={() => openStep('window')} />
      {incompleteSteps.length > 0 && (
        <Banner
          tone="warning"
          title={t('incomplete', {
            steps: incompleteSteps.map((step) => bookingStrings(step)).join(' · '),
          })}
        />
      )}
      <BookedReferenceBanner values={values} />
      <SplitAdviceBanner weightKg={values.weightKg} />
      <AddressOffers />
      <RouteSummary onPress={() => openStep('route')} />
      <ShorterRouteOffer />
      {children}
      <ArrivalCard values={values} />
      <Card>
        {rowSteps.map((step, index) => (
          <Fragment key={step}>
            {index > 0 && <Divider />}
            <LinkRow
              label={bookingStrings(step)}
              detail={summaries[step]}
              onPress={() => openStep(step)}
            />
          </Fragment>
        ))}
      </Card>
      {quoteRequest && !routeProblem && (
        <QueryView query={priceQuery}>
          {(price) => (
            <>
              <Card title={t('price')}>
                <PriceBreakdown lines={price.priceLines} basis={price} />
                <Caption>{bookingStrings('payLater')}</Caption>
              </Card>
              <Card>
                <QuotedClaimLimit
                  declaredValueFen={quoteRequest.declaredValueFen}
                  priceLines={price.priceLines}
                />
              </Card>
            </>
          )}
        </QueryView>
      )}
      {quoteRequest && <AlternativeServices shipment={quoteRequest} />}
    </>
  );
}
