import { ApiError, hasErrorCode, type NewAddress, type Order } from '@coldchain/contract';
import { sumPriceLines, type Fen } from '@coldchain/domain';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { mayHaveSucceeded } from '../../api/outcome';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useErrorText } from '../../i18n/error-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { QueryPlaceholder } from '../../ui/query-view';
import { SubmitButton } from '../../ui/submit-button';
import { Caption, Text } from '../../ui/text';
import { LateAddressBanner } from '../arrivals/arrival-banners';
import { useRouteProblemText } from '../orders/route-problem-text';
import { ChangeComparison } from './change-comparison';
import { useChangeText } from './change-text';
import { useChangeMutation } from './queries';
import { useChangeStrings } from './strings';

interface ProposalProps {
  order: Order;
  newAddress: NewAddress;
  onProposed: () => void;
  onClose: () => void;
}

function RefusedAddress({ error, onClose }: { error: ApiError; onClose: () => void }): ReactNode {
  const t = useChangeStrings();
  const describeError = useErrorText();
  const describeRouteProblem = useRouteProblemText();
  const { routeProblem } = error.details;

  return (
    <>
      <Banner
        tone="danger"
        title={
          routeProblem && 'end' in routeProblem
            ? describeRouteProblem(routeProblem)
            : describeError(error)
        }
      />
      <Button variant="tinted" label={t('backToAddress')} onPress={onClose} />
    </>
  );
}

function AddressProposal({ order, newAddress, onProposed, onClose }: ProposalProps): ReactNode {
  const t = useChangeStrings();
  const api = useApi();
  const params = { orderId: order.id };
  const [requestId] = useState(randomUUID);

  const query = useQuery({
    queryKey: ['change-quote', requestId],
    queryFn: () => api.quoteAddressChange({ params, body: newAddress }),
    // The price that she reads changes only with the error that says so.
    staleTime: 'static',
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const proposal = useChangeMutation((expectedTotalFen: Fen) =>
    api.proposeAddressChange({ params, body: { ...newAddress, requestId, expectedTotalFen } }),
  );

  function refetchChangedPrice(error: Error): void {
    if (hasErrorCode(error, 'price_changed', 'conflict')) void query.refetch();
  }

  const { data: quote, error } = query;
  if (error instanceof ApiError && !mayHaveSucceeded(error))
    return <RefusedAddress error={error} onClose={onClose} />;
  if (!quote) return <QueryPlaceholder query={query} />;

  const needsCarrier = order.carrierId !== null;
  return (
    <>
      <ChangeComparison quote={quote} />
      <LateAddressBanner order={order} quote={quote} />
      {newAddress.stopSeq !== null && <Caption>{t('linkRevoked')}</Caption>}
      <Banner tone="primary" title={t(needsCarrier ? 'needsCarrier' : 'appliesAtOnce')} />
      <SubmitButton
        label={t(needsCarrier ? 'askCarrier' : 'confirmChange')}
        mutation={proposal}
        onPress={() =>
          proposal.mutate(sumPriceLines(quote.proposed.priceLines), {
            onSuccess: onProposed,
            onError: refetchChangedPrice,
          })
        }
      />
    </>
  );
}

export function ProposeAddressDialog(props: ProposalProps): ReactNode {
  const { order, newAddress, onClose } = props;
  const t = useChangeStrings();
  const { formatTarget } = useChangeText();

  return (
    <Dialog title={t('changeAddress')} onClose={onClose}>
      <Text bold>{`${order.number} · ${formatTarget(order, newAddress.stopSeq)}`}</Text>
      <AddressProposal {...props} />
    </Dialog>
  );
}
