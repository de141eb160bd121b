import { addressInputSchema, parseValue, type ParsedAddress } from '@coldchain/contract';
import { findMarket, getCenterPlace, type Address, type Place } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';

import { useConfig } from '../../api/config';
import { useIsSignedIn } from '../../api/session';
import { useCommonStrings } from '../../i18n/common-strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDiscardGuard } from '../../ui/discard-guard';
import { SwitchRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { AddressField, ContactFields } from './address-fields';
import {
  ADDRESS_TEXT_FIELDS,
  appendToStreet,
  clearPlace,
  createFormState,
  isInputValid,
  isPlaceStale,
  moveLandlineToOtherPhones,
  readInputs,
  readPlace,
  selectNamedPlace,
  selectPlace,
  type AddressFormState,
  type TextFieldName,
} from './address-form-state';
import { applyParsedAddress } from './apply-parsed-address';
import { PasteCard } from './paste-card';
import { PlaceSearch } from './place-search';
import { PlaceShortcuts, type SelectPlace } from './place-shortcuts';
import { useSaveAddress, useSavedAddresses } from './queries';
import { SelectedPlace } from './selected-place';
import { StalePlaceBanner } from './stale-place-banner';
import { useAddressStrings } from './strings';

interface AddressFormProps {
  title: string;
  subheader?: ReactNode;
  usage: 'pickup' | 'dropoff' | 'mailing' | 'address_book';
  initialAddress: (Address & { label?: string }) | null;
  /** What is known of an address, with or without a place. The form opens at its first error. */
  incompleteInputs?: Partial<AddressFormState['inputs']>;
  /** Without `initialAddress`, the form starts in this city. */
  initialCityCode?: string;
  /** The entry of the address book that saving replaces. */
  savedAddressId?: string;
  marketsOnly?: boolean;
  /** A dialog in which the user confirms the address. `onSave` is called only after that. */
  review?: {
    buttonLabel: string;
    renderDialog: (address: Address, onConfirmed: () => void, onClose: () => void) => ReactNode;
  };
  /** Must close the screen. */
  onSave: (address: Address) => void;
}

/** Selects `initialCityCode`, unless there are markets or saved addresses in it to choose from. */
function useInitialState({
  initialAddress,
  incompleteInputs,
  initialCityCode,
  marketsOnly,
}: AddressFormProps): AddressFormState {
  const { markets } = useConfig();
  const { data: addressBook = [] } = useSavedAddresses();

  const [initialState] = useState(() => {
    const state = createFormState(initialAddress, markets);
    if (incompleteInputs) {
      const inputs = { ...state.inputs, ...incompleteInputs };
      return { ...state, inputs, isStreetEdited: inputs.text !== '' };
    }

    const hasChoices =
      marketsOnly || addressBook.some(({ cityCode }) => cityCode === initialCityCode);
    return initialCityCode && !hasChoices
      ? selectPlace(state, getCenterPlace(initialCityCode))
      : state;
  });
  return initialState;
}

export function AddressForm(props: AddressFormProps): ReactNode {
  const {
    title,
    usage,
    initialCityCode,
    savedAddressId,
    marketsOnly = false,
    review,
    onSave,
  } = props;
  const t = useAddressStrings();
  const common = useCommonStrings();
  const { markets } = useConfig();
  const isSignedIn = useIsSignedIn();
  const saveToBook = useSaveAddress(savedAddressId);

  const initialState = useInitialState(props);
  const [state, setState] = useState(initialState);
  const [pastedText, setPastedText] = useState('');
  const [shouldSaveToBook, setShouldSaveToBook] = useState(usage === 'address_book');
  const [failedAttemptCount, setFailedAttemptCount] = useState(props.incompleteInputs ? 1 : 0);
  const [reviewedAddress, setReviewedAddress] = useState<Address | null>(null);

  const { discardDialog, allowLeaving } = useDiscardGuard(
    pastedText !== '' ||
      !isEqual([state.place, state.inputs], [initialState.place, initialState.inputs]),
  );

  const market = findMarket(state.place, markets);
  const place = marketsOnly && !market ? null : state.place;
  const isOutsideMarket = marketsOnly && market !== undefined && isPlaceStale(state);
  const savesToBook = shouldSaveToBook && isSignedIn;
  const textFields: TextFieldName[] = [...ADDRESS_TEXT_FIELDS, 'otherPhones'];
  if (savesToBook) textFields.push('label');
  const showErrors = failedAttemptCount > 0;
  const form = { state, showErrors, onChange: setState };

  const choosePlace: SelectPlace = (chosenPlace, placeText) =>
    setState((current) => selectPlace(current, chosenPlace, placeText));

  function chooseNamedPlace(chosenPlace: Place, placeText = ''): void {
    setState((current) => selectNamedPlace(current, chosenPlace, placeText));
  }

  function changeSearchInput(searchInput: string): void {
    setState((current) => ({ ...current, searchInput }));
  }

  function changePastedText(text: string): void {
    setPastedText(text);
    changeSearchInput('');
  }

  function applyParsed(parsed: ParsedAddress): void {
    setState((current) => applyParsedAddress(current, parsed, { marketsOnly }));
  }

  function closeWithAddress(address: Address): void {
    allowLeaving();
    onSave(address);
  }

  function submitAddress(address: Address): void {
    if (review) setReviewedAddress(address);
    else closeWithAddress(address);
  }

  function submitForm(): void {
    const address = parseValue(addressInputSchema, { ...readPlace(state), ...readInputs(state) });
    const areInputsValid = textFields.every((field) => isInputValid(state, field));
    if (!place || !address || !areInputsValid || isOutsideMarket) {
      setState(moveLandlineToOtherPhones);
      return setFailedAttemptCount(failedAttemptCount + 1);
    }
    if (!savesToBook) return submitAddress(address);

    saveToBook.mutate(
      { ...address, label: state.inputs.label },
      { onSuccess: () => submitAddress(address) },
    );
  }

  // Hiding the unused paste card keeps the search results above the keyboard.
  const isSearching = state.searchInput !== '' && pastedText === '';
  const shortcuts = !marketsOnly && (
    <PlaceShortcuts place={place} canLocate={usage === 'pickup'} onSelect={choosePlace} />
  );
  const footer = savesToBook ? (
    <SubmitButton label={common('save')} mutation={saveToBook} onPress={submitForm} />
  ) : (
    <Button label={review?.buttonLabel ?? common('save')} onPress={submitForm} />
  );

  return (
    <Screen
      title={title}
      subheader={props.subheader}
      footer={footer}
      failedAttemptCount={failedAttemptCount}
    >
      {!isSearching && (
        <PasteCard
          text={pastedText}
          hasPlace={place !== null}
          onChangeText={changePastedText}
          onParse={applyParsed}
          onAddToStreet={(piece) => setState((current) => appendToStreet(current, piece))}
        />
      )}
      {place ? (
        <SelectedPlace
          place={place}
          shortcuts={shortcuts}
          onSelect={choosePlace}
          onClear={() => setState(clearPlace)}
        />
      ) : (
        <PlaceSearch
          input={state.searchInput}
          defaultCityCode={initialCityCode}
          onChangeInput={changeSearchInput}
          marketsOnly={marketsOnly}
          error={showErrors && t('placeRequired')}
          shortcuts={shortcuts}
          onSelect={chooseNamedPlace}
          onSelectSaved={usage === 'address_book' ? undefined : submitAddress}
        />
      )}
      <Card>
        <AddressField {...form} field="text" error={isOutsideMarket && t('textOutsideMarket')} />
        {place && isPlaceStale(state) && (
          <StalePlaceBanner
            market={market}
            onKeepPlace={() => chooseNamedPlace(place, market?.name)}
          />
        )}
        <ContactFields {...form} />
        {isSignedIn && usage !== 'address_book' && !review && (
          <SwitchRow label={t('saveToBook')} value={savesToBook} onChange={setShouldSaveToBook} />
        )}
        {savesToBook && <AddressField {...form} field="label" />}
      </Card>
      {reviewedAddress &&
        review?.renderDialog(
          reviewedAddress,
          () => closeWithAddress(reviewedAddress),
          () => setReviewedAddress(null),
        )}
      {discardDialog}
    </Screen>
  );
}
