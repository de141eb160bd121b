import {
  addressFields,
  ApiError,
  labeledAddressFields,
  type LabeledAddress,
  type SavedAddress,
} from '@coldchain/contract';
import { getRegionNames, MAX_SAVED_ADDRESSES, resolvePlace, type Address } from '@coldchain/domain';
import isMatch from 'lodash/isMatch';

import { runInTransaction, type ShipperContext } from '../../../platform/context';
import { pickFields } from '../../../platform/database/rows';
import { lockAccount } from '../../identity';
import { getConfig } from '../config/platform-config';
import type { Row } from '../../../platform/database/tables';

const MAX_PREVIOUS_VERSIONS = 10;

interface AddressColumns extends Omit<LabeledAddress, 'contactExtension' | 'otherPhones'> {
  contactExtension: string | null;
  otherPhones: string | null;
}

function toSavedAddress(row: Row<'addresses'>): SavedAddress {
  return {
    id: row.id,
    ...pickFields(row, labeledAddressFields),
    contactExtension: row.contactExtension ?? undefined,
    otherPhones: row.otherPhones ?? undefined,
    ...getRegionNames(row.cityCode),
    ...(row.previousVersions.length > 0 && { previousVersions: row.previousVersions }),
  };
}

function createNotFoundError(addressId: string): ApiError {
  return new ApiError('not_found', `Address ${addressId} not found`);
}

async function resolveAddress(
  context: ShipperContext,
  input: LabeledAddress,
): Promise<AddressColumns> {
  const { markets } = await getConfig(context);
  const { contactExtension = null, otherPhones = null } = input;
  return { ...resolvePlace(input, markets), contactExtension, otherPhones };
}

function listAddressRows({ db, accountId }: ShipperContext): Promise<Row<'addresses'>[]> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('seq', 'desc')
    .execute();
}

export async function listAddresses(context: ShipperContext): Promise<SavedAddress[]> {
  return (await listAddressRows(context)).map(toSavedAddress);
}

export async function createAddress(
  context: ShipperContext,
  input: LabeledAddress,
): Promise<SavedAddress> {
  const address = await resolveAddress(context, input);

  return runInTransaction(context, async (transaction) => {
    const { db, accountId } = transaction;
    // The lock serializes the shipper's inserts, so the duplicate and limit checks cannot race.
    await lockAccount(transaction);

    const savedRows = await listAddressRows(transaction);
    const duplicate = savedRows.find((savedRow) => isMatch(savedRow, address));
    if (duplicate) return toSavedAddress(duplicate);
    if (savedRows.length >= MAX_SAVED_ADDRESSES) {
      throw new ApiError('limit_reached', `At most ${MAX_SAVED_ADDRESSES} addresses can be saved`);
    }

    const row = await db
      .insertInto('addresses')
      .values({ ...address, accountId })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toSavedAddress(row);
  });
}

/** The `previousVersions` of `row` once `address` replaces it. A new label is not a new version. */
function listReplacedVersions(row: Row<'addresses'>, address: AddressColumns): Address[] {
  if (isMatch(row, pickFields(address, addressFields))) return row.previousVersions;

  const version = pickFields(toSavedAddress(row), addressFields);
  return [version, ...row.previousVersions].slice(0, MAX_PREVIOUS_VERSIONS);
}

export async function updateAddress(
  context: ShipperContext,
  addressId: string,
  input: LabeledAddress,
): Promise<SavedAddress> {
  const address = await resolveAddress(context, input);

  return runInTransaction(context, async ({ db }) => {
    const oldRow = await db
      .selectFrom('addresses')
      .selectAll()
      .where('id', '=', addressId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError(addressId));
    const row = await db
      .updateTable('addresses')
      .set({ ...address, previousVersions: JSON.stringify(listReplacedVersions(oldRow, address)) })
      .where('id', '=', addressId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toSavedAddress(row);
  });
}

export async function deleteAddress({ db }: ShipperContext, addressId: string): Promise<void> {
  await db
    .deleteFrom('addresses')
    .where('id', '=', addressId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(addressId));
}
