import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { earlierOrderAtom, useCompleteSubmission } from './complete-submission';
import { requestIdAtom } from './draft';
import { EarlierOrderDialog } from './earlier-order-dialog';
import { useSubmittedOrder } from './submission';

/** Finds and reports the order of a submission whose reply was lost. Mount it once per session. */
export function SubmissionWatcher(): ReactNode {
  const requestId = useAtomValue(requestIdAtom);
  const { data: order } = useSubmittedOrder();
  const [earlierOrder, setEarlierOrder] = useAtom(earlierOrderAtom);
  const completeSubmission = useEffectEvent(useCompleteSubmission());

  useEffect(() => {
    if (requestId && order) completeSubmission({ requestId, order });
  }, [requestId, order]);

  return (
    earlierOrder && <EarlierOrderDialog {...earlierOrder} onClose={() => setEarlierOrder(null)} />
  );
}
