import type { Claim } from '@coldchain/contract';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { UNKNOWN_STATUS } from '../../../i18n/terms';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { Milestone } from '../../order-detail/milestone';
import { useClaimStrings } from '../strings';
import { ClaimPhoto } from './claim-photo';

const useStrings = defineStrings({
  history: { en: 'History', zh: '理赔进度' },
  filed: { en: 'You filed the claim', zh: '您提交了申请' },
  answered: { en: 'You added more', zh: '您补充了材料' },
  withdrawn: { en: 'You withdrew it', zh: '您撤回了申请' },
  information_requested: { en: 'We asked for more', zh: '平台要求补充材料' },
  rejected: { en: 'We rejected it', zh: '平台驳回了申请' },
  approved: { en: 'We approved it', zh: '平台审核通过' },
  transferred: { en: 'We sent the money', zh: '平台汇出赔款' },
  unknownStatus: UNKNOWN_STATUS,
});

export function HistoryCard({ claim: { id, events } }: { claim: Claim }): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const { formatDateTime } = useFormat();

  return (
    <Card title={t('history')}>
      <Column role="list">
        {events.map(({ seq, type, at, text, photoIds }, index) => (
          <Milestone key={seq} isReached isLast={index === events.length - 1}>
            <Row spread wrap>
              <Text bold>{t([type, 'unknownStatus'])}</Text>
              <Caption>{formatDateTime(at)}</Caption>
            </Row>
            {text !== null && <Text selectable>{text}</Text>}
            {photoIds.length > 0 && (
              <Row wrap>
                {photoIds.map((photoId, photoIndex) => (
                  <ClaimPhoto
                    key={photoId}
                    claimId={id}
                    photoId={photoId}
                    label={claimStrings('photo', { number: photoIndex + 1 })}
                  />
                ))}
              </Row>
            )}
          </Milestone>
        ))}
      </Column>
    </Card>
  );
}
