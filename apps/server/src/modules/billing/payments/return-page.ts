import type { FileReply } from '../../../platform/http/routes';
import { renderLinkPage } from './link-page';

const TEXTS_BY_COLLECTION = {
  orders: {
    hint: { en: 'Your order shows the payment result.', zh: '支付结果见运单详情。' },
    label: { en: 'View order', zh: '查看运单' },
  },
  payments: {
    hint: { en: 'The app shows the payment result.', zh: '支付结果见支付详情。' },
    label: { en: 'View payment', zh: '查看支付详情' },
  },
};

/** A gateway returns the payer only to an HTTP URL, so this page opens the app. It claims no result. */
export function renderReturnPage(collection: 'orders' | 'payments', id: string): FileReply {
  return renderLinkPage({
    ...TEXTS_BY_COLLECTION[collection],
    title: { en: 'Return to the app', zh: '请返回应用' },
    url: `coldchain://${collection}/${encodeURIComponent(id)}`,
    isAutomatic: true,
  });
}
