import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { Button, IconButton } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Text } from '../../../ui/text';

const useStrings = defineStrings({
  discard: { en: 'Discard import', zh: '放弃本次导入' },
  title: { en: 'Discard this import?', zh: '放弃本次导入？' },
  detail: {
    en: 'Your changes to its rows are lost. Orders that are already booked stay booked.',
    zh: '对各行所做的修改将丢失，已提交的运单不受影响。',
  },
  keep: { en: 'Keep import', zh: '保留' },
});

interface DiscardImportButtonProps {
  disabled: boolean;
  onDiscard: () => void;
}

export function DiscardImportButton({ disabled, onDiscard }: DiscardImportButtonProps): ReactNode {
  const t = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <IconButton
        label={t('discard')}
        icon={Trash}
        color="neutral"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog title={t('title')} onClose={closeDialog}>
          <Text color="neutral">{t('detail')}</Text>
          <Button tone="danger" label={t('discard')} onPress={onDiscard} />
          <Button variant="plain" label={t('keep')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
