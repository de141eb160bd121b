import { randomUUID } from 'node:crypto';

import { formatChinaDate } from '@coldchain/domain';

import { CITY_CODES, type Shipment } from '../scenarios';
import type { Stack } from '../stack';

const PASTED_ADDRESS = '仓库值班 13800000000 浙江省杭州市余杭区良渚街道冷链物流园 1 号库';

export async function callReadEndpoints(
  stack: Stack,
  { shipper: { api }, carrier, order, params }: Shipment,
): Promise<void> {
  const month = formatChinaDate(stack.clock.now()).slice(0, 7);
  const inChinese = { language: 'zh' } as const;

  for (const name of [
    'getProfile',
    'getConfig',
    'getGift',
    'listCoupons',
    'listAddresses',
    'listInvoiceTitles',
    'getAlertSettings',
    'getInboxSummary',
    'getOrderOverview',
    'listFrequentRoutes',
    'listInvoiceableMonths',
  ] as const) {
    await api[name]();
  }
  for (const name of ['listOrders', 'listPayments', 'listInvoices', 'listInbox'] as const) {
    await api[name]({ query: {} });
  }
  for (const name of [
    'getOrder',
    'getConditions',
    'getMatchProgress',
    'listArrivalEstimates',
    'listOrderAlerts',
    'listAlertNotifications',
    'listExcursions',
    'getExcursionHistory',
    'listReceipts',
    'listTrackingLinks',
  ] as const) {
    await api[name]({ params });
  }

  await api.listOrders({ query: { search: 'no such order' } });
  await api.lookUpOrder({ query: { requestId: randomUUID() } });
  await api.listMessagesAfter({ query: { afterSeq: 0 } });
  await api.listInvoiceableOrders({ query: { month } });
  await api.getStatementTotals({ params: { month } });
  await api.getStatementWorkbook({ params: { month }, query: inChinese });
  await api.getTemperatureRecord({ params, query: {} });
  await api.getTemperatureCsv({ params, query: inChinese });
  await api.getTemperatureReport({ params, query: inChinese });
  await api.getCityDistance({ query: { from: CITY_CODES.beijing, to: CITY_CODES.lhasa } });
  await stack.createClient().listDepartures({
    query: { serviceType: 'consolidated', from: CITY_CODES.shanghai, to: CITY_CODES.beijing },
  });
  await api.searchPlaces({ query: { text: '杭州' } });
  await api.reverseGeocode({
    query: { lat: order.pickup.lat, lng: order.pickup.lng, datum: 'bd09' },
  });
  await api.parseAddress({ body: { text: PASTED_ADDRESS } });

  await carrier.api.getTrip({ params });
  await carrier.api.listTrips({ query: {} });
  await carrier.api.listVehicles({ query: {} });
  await carrier.api.listCarrierEvents({ query: {} });
  await carrier.api.getCarrierProfile();

  const { token } = await api.createTrackingLink({ params: { ...params, seq: 1 } });
  await stack.createClient(token).getTrackedDelivery();
  await stack.createClient(token).getTrackedTemperature();
  await api.revokeTrackingLink({ params: { ...params, seq: 1 } });
}
