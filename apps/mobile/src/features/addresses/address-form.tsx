import { addressFields, addressInputSchema, parseValue } from '@coldchain/contract';
import { getCenterPlace, getCity, type Address, type Place } from '@coldchain/domain';
import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { PlaceSearch } from './place-search';
import { useAddressStrings } from './strings';

const TEXT_FIELDS = ['text', 'contactName', 'contactPhone'] as const;

function SelectedPlace({
  place,
  onChange,
}: {
  place: Place;
  onChange: (place: Place | null) => void;
}): ReactNode {
  const t = useAddressStrings();
  const { formatRegion } = useFormat();
  const nameField = useLanguage() === 'zh' ? 'name' : 'english';
  const { districts } = getCity(place.cityCode);

  return (
    <>
      <Row spread>
        <Text size="title">{formatRegion(place)}</Text>
        <Button variant="plain" label={t('changePlace')} onPress={() => onChange(null)} />
      </Row>
      {place.approximate && districts.length > 0 && (
        <ChipGroup
          scrollable
          label={t('district')}
          options={districts.map((district) => ({
            value: district.code,
            label: district[nameField],
          }))}
          value={place.districtCode}
          onChange={(districtCode) => onChange(getCenterPlace(place.cityCode, districtCode))}
        />
      )}
    </>
  );
}

interface AddressFormProps {
  title: string;
  initialAddress: Address | null;
  marketsOnly: boolean;
  onSave: (address: Address) => void;
}

export function AddressForm({
  title,
  initialAddress,
  marketsOnly,
  onSave,
}: AddressFormProps): ReactNode {
  const t = useAddressStrings();
  const common = useCommonStrings();
  const { text = '', contactName = '', contactPhone = '' } = initialAddress ?? {};
  const [place, setPlace] = useState<Place | null>(initialAddress);
  const [inputs, setInputs] = useState({ text, contactName, contactPhone });
  const [showErrors, setShowErrors] = useState(false);

  function selectPlace(selectedPlace: Place, placeText?: string): void {
    setPlace(selectedPlace);
    if (placeText) setInputs({ ...inputs, text: placeText });
  }

  function saveAddress(): void {
    const address = parseValue(addressInputSchema, { ...place, ...inputs });
    if (address) onSave(address);
    else setShowErrors(true);
  }

  return (
    <Screen title={title} footer={<Button label={common('save')} onPress={saveAddress} />}>
      <Card>
        {place ? (
          <SelectedPlace place={place} onChange={setPlace} />
        ) : (
          <PlaceSearch
            marketsOnly={marketsOnly}
            error={showErrors && t('placeRequired')}
            onSelect={selectPlace}
          />
        )}
      </Card>
      <Card>
        {TEXT_FIELDS.map((field) => (
          <TextField
            key={field}
            label={t(field)}
            inputMode={field === 'contactPhone' ? 'tel' : 'text'}
            value={inputs[field]}
            onChangeText={(value) => setInputs({ ...inputs, [field]: value })}
            error={
              showErrors && !parseValue(addressFields[field], inputs[field]) && t(`${field}Invalid`)
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
