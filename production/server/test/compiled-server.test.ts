import { once } from 'node:events';

import { LIVE_PATH } from '@coldchain/contract';
import { uploadReceipt } from '@coldchain/dev-server';
import { expect } from 'vitest';
import WebSocket from 'ws';

import { buildCallback, parsePayUrl } from './fakes/alipay';
import { buildNotification } from './fakes/wechat-pay';
import { connectClient, runDuringOutage } from './support/database';
import { test } from './support/fixtures';
import {
  bookOrder,
  createCarrierWithVehicle,
  deliverOrder,
  PHONE,
  signInShipper,
} from './support/scenarios';
import { POLL_OPTIONS, waitForStartup } from './support/server-process';
import { WECHAT_PAY_VARIABLES } from './support/variables';

async function sendCallback(server, payUrl) {
  const { pathname } = new URL(parsePayUrl(payUrl).notify_url);
  const body = new URLSearchParams(buildCallback(payUrl));
  return (await fetch(server.url + pathname, { method: 'POST', body })).text();
}

async function countBlockedConnections(client) {
  const { rowCount } = await client.query(
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
  );
  return rowCount;
}

test('takes an order from sign-in to settlement', async ({ spawnProcess, aliyun, alipay }) => {
  const server = await waitForStartup(spawnProcess({ TZ: 'America/Los_Angeles' }));
  const carrier = await createCarrierWithVehicle(server);
  const shipper = await signInShipper(server, aliyun);

  const order = await bookOrder(shipper);
  const params = { orderId: order.id };
  expect(order).toMatchObject({ distanceKm: 176.3, distanceEstimated: false });
  await deliverOrder(carrier, order);

  const { payUrl, appPayUrl } = await shipper.api.startPayment({ params });
  expect(parsePayUrl(payUrl)).toMatchObject({
    // 176.3 km × ¥5.20 × 1.15
    total_amount: '1054.27',
    notify_url: 'https://freight.example/v1/payment-callbacks',
    return_url: `https://freight.example/orders/${order.id}`,
  });
  expect(parsePayUrl(appPayUrl).return_url).toBe(
    `https://freight.example/v1/orders/${order.id}/payment-return`,
  );

  alipay.submitCheckout(payUrl);
  expect(await sendCallback(server, payUrl)).toBe('success');
  await expect
    .poll(() => shipper.api.getOrder({ params }), POLL_OPTIONS)
    .toMatchObject({ status: 'settled', finalFen: 105_427 });
});

test('settles an order that is paid with WeChat Pay', async ({
  spawnProcess,
  aliyun,
  wechatPay,
}) => {
  const server = await waitForStartup(spawnProcess(WECHAT_PAY_VARIABLES));
  const toServerUrl = (url) => url.replace('https://freight.example', server.url);
  const carrier = await createCarrierWithVehicle(server);
  const { api } = await signInShipper(server, aliyun);
  const order = await bookOrder({ api });
  const params = { orderId: order.id };
  await deliverOrder(carrier, order);

  const { appPayUrl } = await api.startPayment({ params, body: { provider: 'wechat_pay' } });
  const page = await fetch(toServerUrl(appPayUrl), {
    headers: { 'x-forwarded-for': '2001:db8::7' },
  });
  const [{ out_trade_no, notify_url, scene_info }] = wechatPay.orders;
  expect(await page.text()).toContain('href="https://wechat.example/pay?');
  expect(scene_info.payer_client_ip).toBe('2001:db8::7');

  wechatPay.payOrder(out_trade_no);
  const notification = { method: 'POST', ...buildNotification({ out_trade_no }) };
  expect((await fetch(toServerUrl(notify_url), notification)).status).toBe(204);
  await expect
    .poll(() => api.getOrder({ params }), POLL_OPTIONS)
    .toMatchObject({ status: 'settled' });
});

test('offers only Alipay without the optional variables', async ({ server, aliyun }) => {
  const { api } = await signInShipper(server, aliyun);

  expect(await api.listPaymentProviders()).toEqual(['alipay']);
});

test('loads the dependencies that have native addons or data files', async ({ server, aliyun }) => {
  const carrier = await createCarrierWithVehicle(server);
  const { api } = await signInShipper(server, aliyun);
  const order = await bookOrder({ api });
  const params = { orderId: order.id };
  const query = { language: 'zh' };
  await deliverOrder(carrier, order);

  const address = await api.parseAddress({ body: { text: '杭州西湖区文三路1号 张三' } });
  const receipt = await uploadReceipt({ carrier, params });
  const report = await api.getTemperatureReport({ params, query });
  const workbook = await api.getStatementWorkbook({ params: { month: '2027-01' }, query });

  expect(address).toMatchObject({ city: '杭州市' });
  expect(receipt).toMatchObject({ stopSeq: 1 });
  expect(await report.text()).toMatch(/^%PDF-.*NotoSansSC/s);
  expect(await workbook.text()).toContain('xl/workbook.xml');
});

test('logs no code, token, key or whole phone number', async ({
  spawnProcess,
  variables,
  aliyun,
}) => {
  const server = await waitForStartup(spawnProcess({ LOG_LEVEL: 'debug' }));
  const carrier = await createCarrierWithVehicle(server);
  const shipper = await signInShipper(server, aliyun);
  await bookOrder(shipper);
  await fetch(`${server.url}/v1/${PHONE}?token=${shipper.token}`);
  await server.stop();

  const output = server.getOutput();
  expect(output).toContain('"route":"/v1/orders"');
  expect(output).not.toMatch(new RegExp(`\\b${aliyun.sentMessages[0].params.code}\\b`));
  for (const value of [PHONE, shipper.token, carrier.key, variables.OPERATIONS_KEY]) {
    expect(output).not.toContain(value);
  }
});

test('exits with code 78 and names each invalid variable', async ({ spawnProcess }) => {
  const serverProcess = spawnProcess({ SESSION_SECRET: '', ALIPAY_APP_ID: '12' });

  expect(await serverProcess.waitForExit()).toBe(78);
  expect(serverProcess.getOutput()).toContain('SESSION_SECRET is required');
  expect(serverProcess.getOutput()).toContain('ALIPAY_APP_ID must be 16 digits');
});

test('exits with code 1 when the database refuses connections', async ({
  spawnProcess,
  databaseUrl,
}) => {
  await runDuringOutage(databaseUrl, async () => {
    const serverProcess = spawnProcess();

    expect(await serverProcess.waitForExit()).toBe(1);
    expect(serverProcess.logEntries.at(-1)).toMatchObject({
      level: 'fatal',
      msg: 'Startup failed',
    });
  });
});

test('two processes migrate an empty database at the same moment', async ({
  spawnProcess,
  databaseUrl,
}) => {
  const client = await connectClient(databaseUrl);
  await client.query('drop schema public cascade; create schema public');
  // An uncommitted table of the same name holds both processes at the migrator's first statement.
  await client.query('begin; create table kysely_migration ()');
  const serverProcesses = [spawnProcess(), spawnProcess()];
  await expect.poll(() => countBlockedConnections(client), POLL_OPTIONS).toBe(2);
  await client.end();

  for (const server of await Promise.all(serverProcesses.map(waitForStartup))) {
    expect(await server.createClient().getConfig()).toHaveProperty('rates');
  }
});

test('finishes a request in progress before it exits on SIGTERM', async ({ server, aliyun }) => {
  const heldRequest = aliyun.holdNextRequest();
  const request = server.createClient().sendSignInCode({ body: { phone: PHONE } });
  const releaseRequest = await heldRequest;

  const exitCode = server.stop();
  await server.waitForLogEntry('Shutdown started');
  releaseRequest();

  await expect(request).resolves.toHaveProperty('resendAfterSeconds');
  expect(await exitCode).toBe(0);
});

test('shuts down cleanly although a socket has stopped responding', async ({ server }) => {
  const socket = new WebSocket(server.url + LIVE_PATH);
  await once(socket, 'open');
  socket.pause();

  expect(await server.stop()).toBe(0);
  socket.terminate();
});

test('warns at startup while the operator is not set', async ({ spawnProcess }) => {
  const server = await waitForStartup(spawnProcess());

  const entry = await server.waitForLogEntry(
    'Config section operator is not set: the app shows no operator, contact or ICP filing number',
  );

  expect(entry.level).toBe('warn');
});
