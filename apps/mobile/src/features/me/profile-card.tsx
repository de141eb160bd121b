import { companyNameField, parseValue, type User } from '@coldchain/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { useCommonStrings } from '../../i18n/common-strings';
import { IconButton } from '../../ui/button';
import { HeroCard } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { IfPermitted } from '../colleagues/permission-guards';
import { formatPhone } from './format-phone';
import { useUpdateProfile } from './queries';
import { useMeStrings } from './strings';

function CompanyNameDialog({
  profile,
  onClose,
}: {
  profile: User;
  onClose: () => void;
}): ReactNode {
  const t = useMeStrings();
  const common = useCommonStrings();
  const updateProfile = useUpdateProfile();
  const [input, setInput] = useState(profile.companyName ?? '');
  const companyName = parseValue(companyNameField, input.trim() || null);
  const isValid = companyName !== undefined;

  function handleSave(): void {
    if (isValid) updateProfile.mutate({ companyName }, { onSuccess: onClose });
  }

  return (
    <Dialog
      title={t('editCompanyName')}
      hasChanges={input !== (profile.companyName ?? '')}
      onClose={onClose}
    >
      <TextField
        label={t('companyName')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={handleSave}
        error={!isValid && t('companyNameInvalid')}
        autoComplete="organization"
      />
      <SubmitButton
        label={common('save')}
        mutation={updateProfile}
        disabled={!isValid}
        onPress={handleSave}
      />
    </Dialog>
  );
}

export function ProfileCard({ profile }: { profile: User }): ReactNode {
  const t = useMeStrings();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <HeroCard>
        <Row>
          <Column fill gap="xs">
            <Text size="title" color="onBrand">
              {formatPhone(profile.phone)}
            </Text>
            <Text color="onBrandMuted">{profile.companyName ?? t('noCompanyName')}</Text>
          </Column>
          <IfPermitted permission="manage">
            <IconButton
              label={t('editCompanyName')}
              icon={Pencil}
              color="onBrand"
              onPress={() => setIsEditing(true)}
            />
          </IfPermitted>
        </Row>
      </HeroCard>
      {isEditing && <CompanyNameDialog profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );
}
