export const ORDER_SUMMARIES = /* sql */ `
  -- The contract's OrderSummary.
  create type order_summary as (
    "id" uuid, "number" text, "reference" text, "status" text, "matchNotice" text,
    "hasException" boolean, "serviceType" text, "tempBand" text, "cityCodes" text[],
    "quoteFen" bigint, "windowStart" text, "pickedUpAt" text, "createdAt" text
  );

  -- A generated column needs immutable functions. No setting affects the result of either of these.
  create function to_summary_json(summary order_summary) returns json language sql immutable
    return to_json(summary);
  create function to_summary_instant(value timestamptz) returns text language sql immutable
    return to_instant(value);

  -- Orders are listed far more often than they change, and building this JSON is most of a list's cost.
  alter table orders add column summary json not null generated always as (
    to_summary_json(row(
      id, 'CC' || seq::text, reference, status, match_notice,
      has_exception, service_type, temp_band, city_codes,
      quote_fen, to_summary_instant(window_start), to_summary_instant(picked_up_at),
      to_summary_instant(created_at)
    ))
  ) stored;
  alter table orders alter summary set storage main;
`;
