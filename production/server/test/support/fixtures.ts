import { rm } from 'node:fs/promises';

import { copyTemplateDatabase } from '@coldchain/dev-server';
import pick from 'lodash/pick';
import { test as baseTest } from 'vitest';

import { startFakeAlipay } from '../fakes/alipay';
import { startFakeAliyunSms } from '../fakes/aliyun-sms';
import { startFakeAliyunVoice } from '../fakes/aliyun-voice';
import { BAIDU_CREDENTIALS, startFakeBaiduMaps } from '../fakes/baidu-maps';
import { startFakeWechatPay } from '../fakes/wechat-pay';
import { buildRelease, createOutputDirectory } from './release';
import { spawnServer, waitForStartup } from './server-process';
import { REQUIRED_VARIABLES } from './variables';

// Every test passes explicit keys. This also rules out the SDK's lookup at the metadata address.
process.env.ALIBABA_CLOUD_ECS_METADATA_DISABLED = 'true';

function defineFakeFixture(startFake) {
  return async ({}, use) => {
    const fake = await startFake();
    await use(fake);
    fake.close();
  };
}

export const test = baseTest.extend({
  aliyun: defineFakeFixture(startFakeAliyunSms),
  aliyunVoice: defineFakeFixture(startFakeAliyunVoice),
  alipay: defineFakeFixture(startFakeAlipay),
  wechatPay: defineFakeFixture(startFakeWechatPay),
  baidu: defineFakeFixture(startFakeBaiduMaps),

  bundlePath: [
    async ({}, use) => {
      const outputDirectory = await createOutputDirectory();
      await use(await buildRelease(outputDirectory));
      await rm(outputDirectory, { recursive: true });
    },
    { scope: 'file' },
  ],

  async databaseUrl({}, use) {
    const database = await copyTemplateDatabase();
    await use(database.url);
    await database.drop();
  },

  /** Points a server at the fakes and at the test's own database. */
  async variables({ aliyun, alipay, wechatPay, baidu, databaseUrl }, use) {
    await use({
      ...pick(process.env, 'PGPASSWORD', 'ALIBABA_CLOUD_ECS_METADATA_DISABLED'),
      ...REQUIRED_VARIABLES,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      ALIYUN_SMS_URL: aliyun.url,
      ALIPAY_URL: alipay.url,
      WECHAT_PAY_URL: wechatPay.url,
      BAIDU_MAPS_URL: baidu.url,
      BAIDU_MAPS_SECRET_KEY: BAIDU_CREDENTIALS.secretKey,
    });
  },

  /** Spawns the compiled server without waiting for its startup. */
  async spawnProcess({ bundlePath, variables }, use) {
    const serverProcesses = [];
    await use((overrides = {}) => {
      serverProcesses.push(spawnServer(bundlePath, { ...variables, ...overrides }));
      return serverProcesses.at(-1);
    });
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop('SIGKILL')));
  },

  /** The compiled server, listening in a process of its own. */
  async server({ spawnProcess }, use) {
    await use(await waitForStartup(spawnProcess()));
  },
});
