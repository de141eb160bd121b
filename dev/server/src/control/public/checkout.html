<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/style.css" />
  </head>
  <body>
    <h1>Test checkout · 测试收银台</h1>
    <p>No money moves. 不会产生真实扣款。</p>
    <p id="provider"></p>
    <p id="amount"></p>
    <p id="actions" role="status">
      <button id="approve" class="primary">Approve · 确认支付</button>
      <button id="decline">Decline · 支付失败</button>
      <button id="bind-payer">Insufficient balance · 余额不足</button>
      <button id="cancel">Cancel · 取消支付</button>
    </p>
    <script type="module">
      const query = new URLSearchParams(location.search);
      const providerRef = query.get('providerRef');

      async function fetchPayment() {
        const payments = await (await fetch('/dev/payments')).json();
        return payments.find((payment) => payment.providerRef === providerRef);
      }

      async function leaveCheckout() {
        if (query.get('returnTo') !== 'app') return window.close();

        const { orderId, batchId } = await fetchPayment();
        const path = batchId ? `payments/${batchId}` : `orders/${orderId}`;
        location.replace(`/v1/${path}/payment-return`);
      }

      async function submitResult(path, fields) {
        const response = await fetch(path, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ providerRef, ...fields }),
        });
        document.querySelector('#actions').textContent = response.ok
          ? 'Return to the app. 请返回应用。'
          : (await response.json()).error.message;
        if (response.ok) await leaveCheckout();
      }

      document.querySelector('#approve').onclick = () =>
        submitResult('/dev/payments', { isApproved: true });
      document.querySelector('#decline').onclick = () =>
        submitResult('/dev/payments', { isApproved: false });
      document.querySelector('#bind-payer').onclick = () => submitResult('/dev/payers');
      document.querySelector('#cancel').onclick = leaveCheckout;

      const { amountFen, provider } = await fetchPayment();
      document.querySelector('#provider').textContent =
        provider === 'alipay' ? 'Alipay · 支付宝' : 'WeChat Pay · 微信支付';
      document.querySelector('#amount').textContent = `¥${(amountFen / 100).toFixed(2)}`;
    </script>
  </body>
</html>
