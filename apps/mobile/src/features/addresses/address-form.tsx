import { addressInputSchema, parseValue } from '@coldchain/contract';
import { findMarket, type Address } from '@coldchain/domain';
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
import { TextField } from '../../ui/text-field';
import {
  ADDRESS_TEXT_FIELDS,
  applyParsedAddress,
  applyParsedMarketAddress,
  clearPlace,
  createFormState,
  isInputValid,
  moveLandlineToOtherPhones,
  readInputs,
  selectPlace,
  setInput,
  type TextFieldName,
} from './address-form-state';
import { PasteCard } from './paste-card';
import { PlaceSearch } from './place-search';
import { PlaceShortcuts, type SelectPlace } from './place-shortcuts';
import { useSaveAddress } from './queries';
import { SelectedPlace } from './selected-place';
import { useAddressStrings } from './strings';

interface AddressFormProps {
  title: string;
  usage: 'pickup' | 'dropoff' | 'address_book';
  initialAddress: (Address & { label?: string }) | null;
  /** The entry of the address book that saving replaces. */
  savedAddressId?: string;
  marketsOnly?: boolean;
  /** Must close the screen. */
  onSave: (address: Address) => void;
}

export function AddressForm(props: AddressFormProps): ReactNode {
  const { title, usage, initialAddress, savedAddressId, marketsOnly = false, onSave } = props;
  const t = useAddressStrings();
  const common = useCommonStrings();
  const { markets } = useConfig();
  const isSignedIn = useIsSignedIn();
  const saveToBook = useSaveAddress(savedAddressId);

  const [initialState] = useState(() => createFormState(initialAddress));
  const [state, setState] = useState(initialState);
  const [pastedText, setPastedText] = useState('');
  const [shouldSaveToBook, setShouldSaveToBook] = useState(usage === 'address_book');
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);

  const { discardDialog, allowLeaving } = useDiscardGuard(
    pastedText !== '' ||
      !isEqual([state.place, state.inputs], [initialState.place, initialState.inputs]),
  );

  const isPlaceAllowed = !marketsOnly || findMarket(state.place, markets) !== undefined;
  const place = isPlaceAllowed ? state.place : null;
  const savesToBook = shouldSaveToBook && isSignedIn;
  const textFields: TextFieldName[] = [...ADDRESS_TEXT_FIELDS, 'otherPhones'];
  if (savesToBook) textFields.push('label');
  const invalidFields = textFields.filter((field) => !isInputValid(state, field));
  const showErrors = failedAttemptCount > 0;

  const choosePlace: SelectPlace = (chosenPlace, placeText) =>
    setState((current) => selectPlace(current, chosenPlace, placeText));

  function changeSearchInput(searchInput: string): void {
    setState((current) => ({ ...current, searchInput }));
  }

  function changePastedText(text: string): void {
    setPastedText(text);
    changeSearchInput('');
  }

  function closeWithAddress(address: Address): void {
    allowLeaving();
    onSave(address);
  }

  function submitForm(): void {
    setState(moveLandlineToOtherPhones);
    const address = parseValue(addressInputSchema, { ...place, ...readInputs(state) });
    if (!address || invalidFields.length > 0) return setFailedAttemptCount(failedAttemptCount + 1);
    if (!savesToBook) return closeWithAddress(address);

    saveToBook.mutate(
      { ...address, label: state.inputs.label },
      { onSuccess: () => closeWithAddress(address) },
    );
  }

  function renderTextField(field: TextFieldName): ReactNode {
    return (
      <TextField
        key={field}
        label={t(field)}
        inputMode={field === 'contactPhone' ? 'tel' : 'text'}
        hint={field === 'contactPhone' ? t('contactPhoneHint') : undefined}
        value={state.inputs[field]}
        onChangeText={(value) => setState((current) => setInput(current, field, value))}
        error={showErrors && invalidFields.includes(field) && t(`${field}Invalid`)}
      />
    );
  }

  // Hiding the unused paste card keeps the search results above the keyboard.
  const isSearching = state.searchInput !== '' && pastedText === '';
  const applyParsed = marketsOnly ? applyParsedMarketAddress : applyParsedAddress;
  const shortcuts = !marketsOnly && (
    <PlaceShortcuts place={place} canLocate={usage === 'pickup'} onSelect={choosePlace} />
  );
  const footer = savesToBook ? (
    <SubmitButton label={common('save')} mutation={saveToBook} onPress={submitForm} />
  ) : (
    <Button label={common('save')} onPress={submitForm} />
  );

  return (
    <Screen title={title} footer={footer} failedAttemptCount={failedAttemptCount}>
      {!isSearching && (
        <PasteCard
          text={pastedText}
          onChangeText={changePastedText}
          onParse={(parsed) => setState((current) => applyParsed(current, parsed))}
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
          onChangeInput={changeSearchInput}
          marketsOnly={marketsOnly}
          error={showErrors && t('placeRequired')}
          shortcuts={shortcuts}
          onSelect={choosePlace}
          onSelectSaved={usage === 'address_book' ? undefined : closeWithAddress}
        />
      )}
      <Card>
        {ADDRESS_TEXT_FIELDS.map(renderTextField)}
        {renderTextField('otherPhones')}
        {isSignedIn && usage !== 'address_book' && (
          <SwitchRow label={t('saveToBook')} value={savesToBook} onChange={setShouldSaveToBook} />
        )}
        {savesToBook && renderTextField('label')}
      </Card>
      {discardDialog}
    </Screen>
  );
}
