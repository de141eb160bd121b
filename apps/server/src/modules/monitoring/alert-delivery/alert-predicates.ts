import { sql } from 'kysely';

/** For a query on `alerts`. */
export const HAS_ONGOING_EXCURSION = sql<boolean>`exists (
  select from alerted_excursions
  where order_id = alerts.order_id and alert_id = alerts.id and ongoing
)`;
