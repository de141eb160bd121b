import { accountEndpoints } from './accounts';
import { alertEndpoints } from './alerts';
import { carrierEndpoints } from './carriers';
import { configEndpoints } from './config';
import { couponEndpoints } from './coupons';
import { messageEndpoints } from './messages';
import { offerEndpoints } from './offers';
import { orderListEndpoints } from './order-list';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { quoteEndpoints } from './quotes';
import { telemetryEndpoints } from './telemetry';
import { temperatureEndpoints } from './temperature';
import { tripEndpoints } from './trips';

/** The whole HTTP API. Routes, the typed client and the OpenAPI document derive from this table. */
export const ENDPOINTS = {
  ...accountEndpoints,
  ...alertEndpoints,
  ...carrierEndpoints,
  ...configEndpoints,
  ...couponEndpoints,
  ...messageEndpoints,
  ...offerEndpoints,
  ...orderEndpoints,
  ...orderListEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...quoteEndpoints,
  ...telemetryEndpoints,
  ...temperatureEndpoints,
  ...tripEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
