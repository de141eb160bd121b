import { sql } from 'kysely';

/**
 * An expression on a picked-up row of `orders`: for each stop, the plates of the vehicles that carried
 * its goods, from the one that picked them up to the one that unloaded them or else had them last.
 */
export const PLATES_BY_STOP = sql<string[][]>`to_json(array(
  select coalesce(
    (
      select json_agg(plate order by seq) from assignments
      where order_id = orders.id and orders.transferred_at is not null and not exists (
        select from handling_events join assignments as handler on handler.id = assignment_id
        where handling_events.order_id = orders.id and (
          (kind = 'pickup' and assignments.seq < handler.seq)
          or (kind = 'unloading' and stop_seq = wanted_seq and assignments.seq > handler.seq)
        )
      )
    ),
    json_build_array(orders.plate)
  )
  from generate_series(1, jsonb_array_length(orders.stops)) as wanted_seq
  order by wanted_seq
))`;
