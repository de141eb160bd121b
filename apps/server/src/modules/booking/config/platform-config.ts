import {
  ApiError,
  type ConfigOverride,
  type ConfigVersion,
  type Page,
  type PageQuery,
} from '@coldchain/contract';
import {
  DEFAULT_CONFIG,
  getMarketPlace,
  isConsistentPlace,
  type Market,
  type PlatformConfig,
} from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import isNull from 'lodash/isNull';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';

import { runInTransaction, type Context } from '../../../platform/context';
import { lockUntilCommit } from '../../../platform/database/locks';
import { fetchPage, mapPage } from '../../../platform/database/rows';

const REVERTED_SECTIONS: ConfigOverride = mapValues(DEFAULT_CONFIG, () => null);

async function getOverriddenSections({ db }: Context): Promise<Partial<PlatformConfig>> {
  const version = await db
    .selectFrom('configVersions')
    .select('sections')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return version?.sections ?? {};
}

export async function getConfig(context: Context): Promise<PlatformConfig> {
  return { ...DEFAULT_CONFIG, ...(await getOverriddenSections(context)) };
}

function assertConsistentMarkets(markets: Market[]): void {
  const invalidMarket = markets.find((market) => !isConsistentPlace(getMarketPlace(market)));
  if (invalidMarket) {
    throw new ApiError(
      'invalid_request',
      `Market ${invalidMarket.id} has districtCode, lat or lng outside cityCode`,
    );
  }
}

/** Stores a new version, unless `override` changes nothing. */
export function setConfigOverride(
  context: Context,
  override: ConfigOverride,
): Promise<PlatformConfig> {
  assertConsistentMarkets(override.markets ?? []);

  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // Without the lock, one of two concurrent changes to different sections would be lost.
    await lockUntilCommit(db, 'config override');

    const previousSections = await getOverriddenSections(transaction);
    const sections = omitBy({ ...previousSections, ...override }, isNull);
    if (!isEqual(sections, previousSections)) {
      await db.insertInto('configVersions').values({ sections, createdAt: clock.now() }).execute();
    }
    return getConfig(transaction);
  });
}

/** Each version lists all sections, so passing them to `setConfigOverride` restores it. */
export async function listConfigVersions(
  { db }: Context,
  pageQuery: PageQuery,
): Promise<Page<ConfigVersion>> {
  const query = db.selectFrom('configVersions').selectAll();
  const page = await fetchPage(query, { table: 'configVersions', direction: 'desc' }, pageQuery);

  return mapPage(page, (version) => ({
    ...version,
    sections: { ...REVERTED_SECTIONS, ...version.sections },
  }));
}
