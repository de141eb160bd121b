import type { InvoiceTitle } from '@coldchain/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button, type ButtonProps } from '../../ui/button';
import { useInvoiceStrings } from './strings';
import { TitleDialog } from './title-dialog';

interface AddTitleButtonProps extends Pick<ButtonProps, 'variant'> {
  onAdded?: (title: InvoiceTitle) => void;
}

export function AddTitleButton({ variant, onAdded }: AddTitleButtonProps): ReactNode {
  const t = useInvoiceStrings();
  const [isOpen, setIsOpen] = useState(false);

  function handleSaved(title: InvoiceTitle): void {
    setIsOpen(false);
    onAdded?.(title);
  }

  return (
    <>
      <Button variant={variant} icon={Plus} label={t('addTitle')} onPress={() => setIsOpen(true)} />
      {isOpen && <TitleDialog onSaved={handleSaved} onClose={() => setIsOpen(false)} />}
    </>
  );
}
