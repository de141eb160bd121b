import { defineStrings } from './define-strings';

export const useCommonStrings = defineStrings({
  appName: { en: 'Cold Chain Freight', zh: '冷链货运' },
  back: { en: 'Back', zh: '返回' },
  cancel: { en: 'Cancel', zh: '取消' },
  close: { en: 'Close', zh: '关闭' },
  save: { en: 'Save', zh: '保存' },
  showMore: { en: 'Show more', zh: '显示更多' },
  retry: { en: 'Retry', zh: '重试' },
  loading: { en: 'Loading', zh: '加载中' },
  loadFailed: { en: 'Could not load this page', zh: '页面加载失败' },
  offline: { en: 'You are offline', zh: '当前无网络' },
  offlineHint: { en: 'This page loads when you reconnect.', zh: '网络恢复后将自动加载。' },
  offlineAction: {
    en: 'You are offline. Reconnect to continue.',
    zh: '当前无网络，联网后可继续操作。',
  },
  lastUpdated: { en: 'Last updated {{time}}', zh: '最后更新于 {{time}}' },
  livePaused: { en: 'Live updates paused', zh: '实时更新已暂停' },
});
