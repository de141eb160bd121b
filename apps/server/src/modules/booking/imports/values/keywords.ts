import {
  VEHICLE_LENGTHS_M,
  type GoodsCategory,
  type ServiceType,
  type VehicleLengthM,
} from '@coldchain/domain';

import { normalizeWithoutSpaces } from './normalize-value';

/** The first pattern that matches decides. */
type Keywords<Value> = [Value, RegExp][];

const SERVICE_KEYWORDS: Keywords<ServiceType> = [
  ['dedicated', /专车|整车|包车|dedicated|^ftl$/],
  ['consolidated', /班车|零担|拼车|consolidated|^ltl$/],
  ['market', /市场专线|^market(?:line)?$/],
];

const CATEGORY_KEYWORDS: Keywords<GoodsCategory> = [
  ['aquatic', /水产|海[鲜产]|[鱼虾蟹贝]|aquatic|seafood|fish/],
  ['meat_poultry', /[肉禽畜]|meat|poultry/],
  ['dairy', /[乳奶]|dairy/],
  ['frozen_food', /速冻|冻品|冷冻食品|frozen/],
  ['produce', /水果|蔬|农产|produce|fruit|vegetable/],
];

const BOOLEAN_KEYWORDS: Keywords<boolean> = [
  [true, /^(?:是|需?要|有|[√✓1]|y|yes|true)$/],
  [false, /^(?:否|不需?要|不用|[×0]|n|no|false)$/],
];

function matchKeywords<Value>(keywords: Keywords<Value>, text: string): Value | undefined {
  const normalizedText = normalizeWithoutSpaces(text);
  return keywords.find(([, pattern]) => pattern.test(normalizedText))?.[0];
}

export function parseServiceType(text: string): ServiceType | undefined {
  return matchKeywords(SERVICE_KEYWORDS, text);
}

export function parseGoodsCategory(text: string): GoodsCategory {
  return matchKeywords(CATEGORY_KEYWORDS, text) ?? 'other';
}

export function parseBoolean(text: string): boolean | undefined {
  return matchKeywords(BOOLEAN_KEYWORDS, text);
}

/** Parses `9.6`, `9米6` or `4.2米冷藏车`. */
export function parseVehicleLength(text: string): VehicleLengthM | undefined {
  const numbers = normalizeWithoutSpaces(text)
    .replace(/米(?=\d)/, '.')
    .match(/[\d.]+/g);
  return VEHICLE_LENGTHS_M.find((lengthM) => lengthM === Number(numbers?.join()));
}
