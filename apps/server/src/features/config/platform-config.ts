import { ApiError } from '@coldchain/contract';
import {
  DEFAULT_CONFIG,
  getMarketPlace,
  isConsistentPlace,
  type PlatformConfig,
} from '@coldchain/domain';

import type { Context } from '../../platform/context';

declare module '../../platform/database/tables' {
  interface Tables {
    configOverride: { sections: Partial<PlatformConfig> };
  }
}

export async function getConfig({ db }: Context): Promise<PlatformConfig> {
  const { sections } = await db
    .selectFrom('configOverride')
    .select('sections')
    .executeTakeFirstOrThrow();
  return { ...DEFAULT_CONFIG, ...sections };
}

export async function setConfigOverride(
  context: Context,
  sections: Partial<PlatformConfig>,
): Promise<PlatformConfig> {
  const invalidMarket = sections.markets?.find(
    (market) => !isConsistentPlace(getMarketPlace(market)),
  );
  if (invalidMarket) {
    throw new ApiError(
      'invalid_request',
      `Market ${invalidMarket.id} has districtCode, lat or lng outside cityCode`,
    );
  }

  await context.db.updateTable('configOverride').set({ sections }).execute();
  return getConfig(context);
}
