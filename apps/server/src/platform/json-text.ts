import type { Page } from '@coldchain/contract';

declare const valueType: unique symbol;

/** A serialized `Value`. A handler that returns one has it sent as it is. */
export type JsonText<Value> = string & { readonly [valueType]: Value };

export function serializePage<Item>({
  items,
  nextCursor,
}: Page<JsonText<Item>>): JsonText<Page<Item>> {
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}` as JsonText<
    Page<Item>
  >;
}
