<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/style.css" />
    <script type="module" src="/dev/control.js"></script>
  </head>
  <body>
    <h1>Development controls</h1>
    <section>
      <h2>SMS</h2>
      <ul id="sms"></ul>
    </section>
    <section>
      <h2>Clock: <span id="time"></span> (China)</h2>
      <ul id="clock"></ul>
    </section>
    <section>
      <h2>Trips</h2>
      <p>For a temperature alert, turn on Warm and skip 11 minutes.</p>
      <ul id="trips"></ul>
    </section>
    <section>
      <h2>Pending payments</h2>
      <ul id="payments"></ul>
    </section>
    <section>
      <h2>Invoices</h2>
      <p>Simulated operations answer each request after a few seconds.</p>
      <ul id="invoices"></ul>
    </section>
  </body>
</html>
