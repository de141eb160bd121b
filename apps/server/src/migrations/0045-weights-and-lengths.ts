const FREIGHT_BASIS = /* sql */ `
  alter table orders
    add column rated_weight jsonb,
    add column is_min_freight boolean not null default false;
`;

export const WEIGHTS_AND_LENGTHS = FREIGHT_BASIS;
