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
    <p id="amount"></p>
    <p id="actions" role="status">
      <button id="approve" class="primary">Approve · 确认支付</button>
      <button id="decline">Decline · 支付失败</button>
      <button id="bind-payer">Insufficient balance · 余额不足</button>
    </p>
    <script type="module">
      const providerRef = new URLSearchParams(location.search).get('providerRef');

      async function submitResult(path, fields) {
        const response = await fetch(path, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ providerRef, ...fields }),
        });
        document.querySelector('#actions').textContent = response.ok
          ? 'Return to the app. 请返回应用。'
          : (await response.json()).error.message;
        if (response.ok) window.close();
      }

      document.querySelector('#approve').onclick = () =>
        submitResult('/dev/payments', { isApproved: true });
      document.querySelector('#decline').onclick = () =>
        submitResult('/dev/payments', { isApproved: false });
      document.querySelector('#bind-payer').onclick = () => submitResult('/dev/payers');

      const payments = await (await fetch('/dev/payments')).json();
      const { amountFen } = payments.find((payment) => payment.providerRef === providerRef);
      document.querySelector('#amount').textContent = `¥${(amountFen / 100).toFixed(2)}`;
    </script>
  </body>
</html>
