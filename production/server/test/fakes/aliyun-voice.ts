import { formatChinaDate, toInstant } from '@coldchain/domain';

import { startFakeAliyunApi } from './aliyun-api';

export const VOICE_TEMPLATE_CODE = 'TTS_2001';

const toChinaDate = (timeMs) => formatChinaDate(toInstant(Number(timeMs)));

/** Aliyun allows a number one call a minute. The fake allows one in total. */
function getResultCode({ CalledNumber, TtsCode, TtsParam, PlayTimes, OutId }, calls) {
  if (!/^1\d{10}$/.test(CalledNumber)) return 'isv.MOBILE_NUMBER_ILLEGAL';
  if (TtsCode !== VOICE_TEMPLATE_CODE) return 'isv.TTS_TEMPLATE_ILLEGAL';
  if (TtsParam.length >= 250 || !/^[123]$/.test(PlayTimes) || OutId.length > 15) {
    return 'isv.INVALID_PARAMETERS';
  }
  const isThrottled = calls.some(({ query }) => query.CalledNumber === CalledNumber);
  return isThrottled ? 'isv.BUSINESS_LIMIT_CONTROL' : 'OK';
}

export async function startFakeAliyunVoice() {
  /** A test ends a call by setting its `duration`, in seconds, and can change its `timeMs`. */
  const calls = [];

  function placeCall(query) {
    const Code = getResultCode(query, calls);
    if (Code !== 'OK') return { Code, Message: 'Refused' };

    const CallId = `11601235414${calls.length}^10281378`;
    calls.push({ CallId, query, timeMs: Date.now() });
    return { Code, Message: 'OK', CallId };
  }

  function queryCallDetail({ CallId, ProdId, QueryDate }) {
    const call = calls.find((entry) => entry.CallId === CallId);
    const hasRecord =
      call?.duration !== undefined &&
      ProdId === '11000000300006' &&
      toChinaDate(QueryDate) === toChinaDate(call.timeMs);
    const Data = hasRecord ? JSON.stringify({ duration: call.duration }) : undefined;
    return { Code: 'OK', Message: 'OK', Data };
  }

  const actions = { SingleCallByTts: placeCall, QueryCallDetailByCallId: queryCallDetail };
  return { ...(await startFakeAliyunApi(actions)), calls };
}
