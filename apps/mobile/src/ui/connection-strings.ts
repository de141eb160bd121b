import { defineStrings } from '../i18n/define-strings';

export const useConnectionStrings = defineStrings({
  unreachable: { en: 'No connection to the server', zh: '暂时连不上服务器' },
  reconnecting: {
    en: 'No connection to the server. Reconnecting…',
    zh: '暂时连不上服务器，正在重连…',
  },
});
