import { defineStrings } from '../../i18n/define-strings';

export const useMapStrings = defineStrings({
  routeMap: { en: 'Route map', zh: '路线地图' },
  baiduMap: { en: 'Baidu map', zh: '百度地图' },
  unavailable: {
    en: 'The map is unavailable. The addresses are below.',
    zh: '地图暂不可用，请查看下方文字地址。',
  },
  providerTitle: { en: 'The map comes from Baidu Maps', zh: '地图由百度地图提供' },
  providerDetail: {
    en: 'Showing it gives Baidu your IP address, browser details and the route’s coordinates.',
    zh: '显示地图时，百度会获得您的 IP 地址、浏览器信息和线路坐标。',
  },
  showMap: { en: 'Show map', zh: '显示地图' },
  reload: { en: 'Reload map', zh: '重新加载地图' },
  vehicleNearCity: { en: 'Last seen near {{city}}', zh: '车辆最后位于{{city}}附近' },
  vehicleAwayFromCity: {
    en: 'Last seen about {{km}} km from {{city}}',
    zh: '车辆最后位于距{{city}}约 {{km}} 公里处',
  },
  pickOnMap: { en: 'Pick on map', zh: '地图选点' },
  pickerMap: { en: 'Map to pick a place on', zh: '选点地图' },
  pickHint: { en: 'Tap the map where the truck should stop.', zh: '请在地图上点选车辆停靠位置。' },
  pickerUnavailable: {
    en: 'The map is unavailable. Search for the address instead.',
    zh: '地图暂不可用，请改用文字搜索地址。',
  },
  findingAddress: { en: 'Finding the address…', zh: '正在获取地址…' },
  noAddress: {
    en: 'There is no address here. Tap another spot.',
    zh: '此处没有地址，请换个位置。',
  },
  usePlace: { en: 'Use this place', zh: '使用此位置' },
});
