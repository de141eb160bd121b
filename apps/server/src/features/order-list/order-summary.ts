import type { OrderSummary } from '@coldchain/contract';
import { sql } from 'kysely';

/** A row of `orders` as an `OrderSummary`. PostgreSQL serializes it faster than Node could parse it. */
export const ORDER_SUMMARY_JSON = sql<OrderSummary>`(
  select row_to_json(summary) from (
    select id, number, reference, status,
      match_notice as "matchNotice",
      has_exception as "hasException",
      service_type as "serviceType",
      temp_band as "tempBand",
      city_codes as "cityCodes",
      quote_fen as "quoteFen",
      to_instant(window_start) as "windowStart",
      to_instant(picked_up_at) as "pickedUpAt",
      to_instant(created_at) as "createdAt"
  ) as summary
)`;
