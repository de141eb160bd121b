import type { Contact } from '@coldchain/domain';
import compact from 'lodash/compact';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { IconButton } from '../../ui/button';
import { Caption } from '../../ui/text';

const useStrings = defineStrings({
  extension: { en: 'ext.\u00a0{{extension}}', zh: '转\u00a0{{extension}}' },
  otherPhones: { en: 'Other phones: {{otherPhones}}', zh: '备用电话：{{otherPhones}}' },
  call: { en: 'Call {{name}}', zh: '致电{{name}}' },
});

export function ContactLines({ contact }: { contact: Contact }): ReactNode {
  const t = useStrings();
  const { contactName, contactPhone, contactExtension: extension, otherPhones } = contact;
  const parts = compact([contactName, contactPhone, extension && t('extension', { extension })]);

  return (
    <>
      <Caption>{parts.join(' ')}</Caption>
      {otherPhones !== undefined && <Caption>{t('otherPhones', { otherPhones })}</Caption>}
    </>
  );
}

export function CallContactButton({ contact }: { contact: Contact }): ReactNode {
  const t = useStrings();
  // A comma is a pause on iOS and Android. Android would dial the letters of RFC 3966's `;ext=`.
  const dialString = compact([contact.contactPhone, contact.contactExtension]).join(',');

  return (
    <IconButton
      label={t('call', { name: contact.contactName })}
      icon={Phone}
      color="primary"
      onPress={() => void Linking.openURL(`tel:${dialString}`)}
    />
  );
}
