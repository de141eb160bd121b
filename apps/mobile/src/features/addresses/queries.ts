import type { LabeledAddress, PlaceSuggestion, SavedAddress } from '@coldchain/contract';
import { MINUTE } from '@coldchain/domain';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useDeleteListEntry, useSaveListEntry } from '../../api/list-mutations';
import { getResourceKey } from '../../api/query-cache';
import { useApi } from '../../api/services';
import { useIsSignedIn } from '../../api/session';

const ADDRESSES_KEY = getResourceKey('addresses');
const SEARCH_DEBOUNCE_MS = 300;
const MIN_SEARCH_LENGTH = 2;

export function useSavedAddresses(options?: {
  refetchOnMount: 'always';
}): UseQueryResult<SavedAddress[]> {
  const api = useApi();
  return useQuery({
    ...options,
    queryKey: ADDRESSES_KEY,
    queryFn: () => api.listAddresses(),
    enabled: useIsSignedIn(),
  });
}

/** Replaces the entry `addressId`, or creates an entry if it is undefined. */
export function useSaveAddress(
  addressId: string | undefined,
): UseMutationResult<SavedAddress, Error, LabeledAddress> {
  const api = useApi();
  return useSaveListEntry(ADDRESSES_KEY, (body) =>
    addressId ? api.updateAddress({ params: { addressId }, body }) : api.createAddress({ body }),
  );
}

export function useDeleteAddress(addressId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useDeleteListEntry(ADDRESSES_KEY, addressId, () =>
    api.deleteAddress({ params: { addressId } }),
  );
}

interface PlaceSuggestions {
  suggestions: PlaceSuggestion[];
  isSearching: boolean;
  hasFailed: boolean;
}

/** The geocoder's results for `input`, without the cities and markets that the app finds itself. */
export function usePlaceSuggestions(input: string): PlaceSuggestions {
  const api = useApi();
  const text = input.trim();
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  const isSearchable = text.length >= MIN_SEARCH_LENGTH;

  const {
    data = [],
    isPending,
    isError,
  } = useQuery({
    queryKey: ['places', text],
    queryFn: () => api.searchPlaces({ query: { text } }),
    enabled: isSearchable && text === debouncedText,
    networkMode: 'always',
    retry: false,
    gcTime: MINUTE,
    meta: { isTransient: true },
  });

  return {
    suggestions: data.filter(
      (place) => place.marketId === null && (!place.approximate || place.text !== ''),
    ),
    isSearching: isSearchable && isPending,
    hasFailed: isError,
  };
}
