import type { FileReply } from '../../../platform/http/routes';

const TEXTS_BY_COLLECTION = {
  orders: {
    hint: '支付结果见运单详情。<span lang="en">Your order shows the payment result.</span>',
    link: '查看运单 <span lang="en">View order</span>',
  },
  payments: {
    hint: '支付结果见支付详情。<span lang="en">The app shows the payment result.</span>',
    link: '查看支付详情 <span lang="en">View payment</span>',
  },
};

/**
 * A gateway returns the payer only to an HTTP URL, so this page opens the app. A browser can block
 * that until the user presses the link. The page has no order data and claims no result.
 */
export function renderReturnPage(collection: 'orders' | 'payments', id: string): FileReply {
  const { hint, link } = TEXTS_BY_COLLECTION[collection];
  const content = `<!doctype html>
<html lang="zh-Hans">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>冷链货运 · Cold Chain Freight</title>
  <style>
    html { color: #fff; background: #0a2f5c; font: 17px/1.5 system-ui, sans-serif; }
    main { max-width: 24rem; margin: 20vh auto 0; padding: 1rem; text-align: center; }
    h1 { font-size: 1.5rem; }
    span { display: block; }
    a { display: block; margin-top: 2rem; padding: 0.75rem; border-radius: 0.75rem;
        color: #0a2f5c; background: #fff; font-weight: 600; text-decoration: none; }
  </style>
  <main>
    <h1>请返回应用 <span lang="en">Return to the app</span></h1>
    <p>${hint}</p>
    <a href="coldchain://${collection}/${encodeURIComponent(id)}">${link}</a>
  </main>
  <script>addEventListener('load', () => location.assign(document.querySelector('a').href));</script>
</html>`;

  return { contentType: 'text/html; charset=utf-8', content };
}
