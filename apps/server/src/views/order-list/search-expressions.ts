/** The SQL form of the domain's `rankOrder`. A property test compares the two. */
import type { OrderSearch, SearchTerm } from '@coldchain/domain';
import { sql, type RawBuilder } from 'kysely';

/** Exceeds every `seq`, so that one number sorts by rank and then by `seq`, and serves as the cursor. */
export const RANK_WEIGHT = 10 ** 15;

const REGION_CODES_BY_SCOPE = {
  any: sql`city_codes || district_codes`,
  pickup: sql`city_codes[:1] || district_codes[:1]`,
  stops: sql`city_codes[2:] || district_codes[2:]`,
};

/** Null for a `text` of separators only, which therefore matches nothing. */
function toFieldKey(text: string): RawBuilder<string | null> {
  return sql`(select nullif(to_search_key(${text}), ''))`;
}

function matchesTerm({ texts, regionCodes, addressScope }: SearchTerm): RawBuilder<boolean> {
  const predicates = [
    // Unlike `like`, `strpos` has no wildcards.
    ...texts.map((text) => sql`strpos(search_keys, ${toFieldKey(text)}) > 0`),
    sql`(${REGION_CODES_BY_SCOPE[addressScope]}) && ${regionCodes}`,
  ];
  return sql`(${sql.join(predicates, sql` or `)})`;
}

export function matchesSearch({ alternatives }: OrderSearch): RawBuilder<boolean> {
  const predicates = alternatives.map((terms) => sql.join(terms.map(matchesTerm), sql` and `));
  return sql`(${sql.join(predicates, sql` or `)})`;
}

/** Whether a field equals one of `texts`. `orders_search_keys_idx` has this expression. */
export function hasExactField(texts: string[]): RawBuilder<boolean> {
  return sql`string_to_array(search_keys, chr(10)) && array[${sql.join(texts.map(toFieldKey))}]`;
}

/** 1 if a field equals `text`, else 0. */
export function getSearchRank({ text }: OrderSearch): RawBuilder<number> {
  return sql`(${hasExactField([text])})::integer`;
}
