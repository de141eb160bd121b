import { createRequire } from 'node:module';

import type * as OpenApiSdk from '@alicloud/openapi-core';
import { addMs, MINUTE } from '@coldchain/domain';
import type { VoiceCaller } from '@coldchain/server';
import { RuntimeOptions } from '@darabonba/typescript';

import {
  assertAccepted,
  buildClientConfig,
  rethrowRequestError,
  type AliyunOptions,
} from './aliyun-common';

// The SDK is CommonJS with `exports.default`, which Node and TypeScript import differently.
const require = createRequire(import.meta.url);
const { default: OpenApiClient, $OpenApiUtil } =
  require('@alicloud/openapi-core') as typeof OpenApiSdk;

/** The `ProdId` of voice notifications (语音通知). */
const VOICE_NOTIFICATION_PRODUCT_ID = '11000000300006';
const PLAY_TIMES = '2';

const RPC_PARAMS = {
  version: '2017-05-25',
  protocol: 'HTTPS',
  pathname: '/',
  method: 'POST',
  authType: 'AK',
  style: 'RPC',
  reqBodyType: 'formData',
  bodyType: 'json',
};

export interface AliyunVoiceOptions extends AliyunOptions {
  templateCode: string;
  /** A number bought from Aliyun. Without it, Aliyun calls from its shared pool. */
  callerNumber?: string;
}

interface VoiceReply {
  Code?: string;
  Message?: string;
}

/** Never retries, because SingleCallByTts is not idempotent. */
export function createAliyunVoiceCaller(options: AliyunVoiceOptions): VoiceCaller {
  const client = new OpenApiClient(buildClientConfig(options));

  async function callAction<Reply>(action: string, query: Record<string, string>): Promise<Reply> {
    const { body } = (await client.callApi(
      new $OpenApiUtil.Params({ ...RPC_PARAMS, action }),
      new $OpenApiUtil.OpenApiRequest({ query }),
      new RuntimeOptions(),
    )) as { body: Reply & VoiceReply };

    assertAccepted('Aliyun Voice', action, { code: body.Code, message: body.Message });
    return body;
  }

  return {
    async placeCall(phone, { params }, callId) {
      const { CallId } = await callAction<{ CallId: string }>('SingleCallByTts', {
        CalledNumber: phone,
        ...(options.callerNumber && { CalledShowNumber: options.callerNumber }),
        TtsCode: options.templateCode,
        TtsParam: JSON.stringify(params),
        PlayTimes: PLAY_TIMES,
        OutId: String(callId),
      }).catch(rethrowRequestError);
      return CallId;
    },

    async getCallStatus({ providerRef, sentAt }) {
      // Aliyun documents `QueryDate` both as the start of the search and as any time on the call's date.
      for (const queryTime of [addMs(sentAt, -MINUTE), addMs(sentAt, MINUTE)]) {
        const { Data } = await callAction<{ Data?: string }>('QueryCallDetailByCallId', {
          CallId: providerRef,
          ProdId: VOICE_NOTIFICATION_PRODUCT_ID,
          QueryDate: String(Date.parse(queryTime)),
        });
        // A call has no record until it has ended.
        if (!Data) continue;

        const { duration } = JSON.parse(Data) as { duration: number };
        return duration > 0 ? 'answered' : 'unanswered';
      }
      return 'pending';
    },
  };
}
