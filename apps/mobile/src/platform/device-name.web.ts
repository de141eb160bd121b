import compact from 'lodash/compact';
import findKey from 'lodash/findKey';

/** In both tables, a user agent can also have the tokens of later entries. */
const TOKENS_BY_BROWSER = {
  WeChat: 'MicroMessenger',
  Edge: 'Edg',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const TOKENS_BY_SYSTEM = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  Mac: 'Mac OS',
  Linux: 'Linux',
};

function findName(tokensByName: Record<string, string>): string | undefined {
  return findKey(tokensByName, (token) => navigator.userAgent.includes(token));
}

export function getDeviceName(): string {
  return compact([findName(TOKENS_BY_BROWSER) ?? 'Web', findName(TOKENS_BY_SYSTEM)]).join(' · ');
}
