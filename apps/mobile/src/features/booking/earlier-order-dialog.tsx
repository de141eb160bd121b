import { formatYuan } from '@coldchain/domain';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { defineStrings } from '../../i18n/define-strings';
import { useFormat } from '../../i18n/format';
import { useTerms } from '../../i18n/terms';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { listCityCodes, useOrderText } from '../orders/order-text';
import type { EarlierOrder } from './complete-submission';

const useStrings = defineStrings({
  bookedTitle: { en: 'Your submission went through', zh: '运单已提交成功' },
  bookedMessage: {
    en: 'Your earlier submission went through as order {{number}}.',
    zh: '您之前的提交已生成运单 {{number}}。',
  },
  changedTitle: { en: 'Your changes are not booked', zh: '修改后的内容尚未下单' },
  changedMessage: {
    en: 'Your earlier submission went through as order {{number}}. Your changes are kept as a draft; submitting it books a second order.',
    zh: '您之前的提交已生成运单 {{number}}。修改后的内容已存为草稿，再次提交将另下一单。',
  },
  view: { en: 'View the booked order', zh: '查看已生成的运单' },
  close: { en: 'Return to the draft', zh: '返回草稿' },
});

interface EarlierOrderDialogProps extends EarlierOrder {
  onClose: () => void;
}

/** Shows the order that a submission created although its response was lost. */
export function EarlierOrderDialog({
  order,
  hasUnbookedChanges,
  onClose,
}: EarlierOrderDialogProps): ReactNode {
  const t = useStrings();
  const { formatRoute } = useFormat();
  const { formatLoad, formatWindow } = useOrderText();
  const terms = useTerms();
  const navigation = useAppNavigation();
  const outcome = hasUnbookedChanges ? 'changed' : 'booked';

  function viewOrder(): void {
    onClose();
    navigation.dispatch(StackActions.push('OrderDetail', { orderId: order.id }));
  }

  return (
    <Dialog title={t(`${outcome}Title`)} onClose={onClose}>
      <Text color="neutral">{t(`${outcome}Message`, { number: order.number })}</Text>
      <Banner
        tone="primary"
        title={`${formatRoute(listCityCodes(order))} · ${terms([order.status, 'unknownStatus'])}`}
        detail={[formatWindow(order), formatLoad(order), formatYuan(order.quoteFen)].join('\n')}
      />
      <Button label={t('view')} onPress={viewOrder} />
      {hasUnbookedChanges && <Button variant="plain" label={t('close')} onPress={onClose} />}
    </Dialog>
  );
}
