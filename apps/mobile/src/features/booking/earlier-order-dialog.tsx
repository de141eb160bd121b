import type { Order } from '@coldchain/contract';
import { formatYuan } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { listCityCodes, useOrderText } from '../orders/order-text';

const useStrings = defineStrings({
  title: { en: 'Your changes are not booked', zh: '修改后的内容尚未下单' },
  message: {
    en: 'Your earlier submission went through as order {{number}}. Your changes are kept as a draft; submitting it books a second order.',
    zh: '您之前的提交已生成运单 {{number}}。修改后的内容已存为草稿，再次提交将另下一单。',
  },
  view: { en: 'View the booked order', zh: '查看已生成的运单' },
  close: { en: 'Return to the draft', zh: '返回草稿' },
});

interface EarlierOrderDialogProps {
  order: Order;
  onView: () => void;
  onClose: () => void;
}

/** Shows the order that a submission created although its response was lost. */
export function EarlierOrderDialog({ order, onView, onClose }: EarlierOrderDialogProps): ReactNode {
  const t = useStrings();
  const { formatRoute } = useFormat();
  const { formatLoad, formatWindow } = useOrderText();

  return (
    <Dialog title={t('title')} onClose={onClose}>
      <Text color="neutral">{t('message', { number: order.number })}</Text>
      <Banner
        tone="primary"
        title={formatRoute(listCityCodes(order))}
        detail={[formatWindow(order), formatLoad(order), formatYuan(order.quoteFen)].join('\n')}
      />
      <Button label={t('view')} onPress={onView} />
      <Button variant="plain" label={t('close')} onPress={onClose} />
    </Dialog>
  );
}
