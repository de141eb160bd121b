import { ApiError, type QuoteRequest } from '@coldchain/contract';
import type { PlatformConfig } from '@coldchain/domain';

import type { Context } from '../../../platform/context';
import { getTermExceptions } from '../config/account-terms';
import type { MapCaller } from '../places/map-budget';

export async function assertDeclaredValueAllowed(
  context: Context,
  caller: MapCaller,
  { declaredValueFen }: QuoteRequest,
  { accountTerms }: PlatformConfig,
): Promise<void> {
  if (!declaredValueFen) return;

  const exceptions = caller.kind === 'shipper' ? await getTermExceptions(context, caller.id) : {};
  const { maxDeclaredValueFen } = { ...accountTerms, ...exceptions };
  if (declaredValueFen <= maxDeclaredValueFen) return;

  const message = `declaredValueFen ${declaredValueFen} exceeds the limit of ${maxDeclaredValueFen}`;
  throw new ApiError('declared_value_too_high', message, { maxDeclaredValueFen });
}
