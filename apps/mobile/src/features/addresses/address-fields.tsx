import type { ComponentProps, Dispatch, ReactNode, SetStateAction } from 'react';

import { TextField } from '../../ui/text-field';
import {
  isInputValid,
  readInputs,
  setInput,
  type AddressFormState,
  type TextFieldName,
} from './address-form-state';
import { CallContactButton } from './contact';
import { useAddressStrings } from './strings';

interface FormProps {
  state: AddressFormState;
  showErrors: boolean;
  onChange: Dispatch<SetStateAction<AddressFormState>>;
}

type AddressFieldProps = FormProps &
  Pick<ComponentProps<typeof TextField>, 'inputMode' | 'hint' | 'accessory' | 'error'> & {
    field: TextFieldName;
  };

/** `error` takes precedence over the field's own validation. */
export function AddressField({
  field,
  state,
  showErrors,
  onChange,
  error,
  ...props
}: AddressFieldProps): ReactNode {
  const t = useAddressStrings();

  return (
    <TextField
      {...props}
      label={t(field)}
      value={state.inputs[field]}
      onChangeText={(value) => onChange((current) => setInput(current, field, value))}
      error={showErrors && (error || (!isInputValid(state, field) && t(`${field}Invalid`)))}
    />
  );
}

export function ContactFields(form: FormProps): ReactNode {
  const t = useAddressStrings();
  const { state } = form;
  const { contactPhone, otherPhones } = state.inputs;

  return (
    <>
      <AddressField {...form} field="contactName" />
      <AddressField
        {...form}
        field="contactPhone"
        inputMode="tel"
        hint={t('contactPhoneHint')}
        accessory={
          isInputValid(state, 'contactPhone') && <CallContactButton contact={readInputs(state)} />
        }
        error={contactPhone === '' && otherPhones !== '' && t('mainPhoneRequired')}
      />
      <AddressField {...form} field="otherPhones" />
    </>
  );
}
