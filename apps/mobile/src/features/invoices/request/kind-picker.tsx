import type { InvoiceTitle } from '@coldchain/contract';
import { INVOICE_KINDS, listInvoiceKinds, type InvoiceKind } from '@coldchain/domain';
import type { ReactNode } from 'react';

import { ChipGroup } from '../../../ui/chip-group';
import { Column } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { useInvoiceStrings } from '../strings';

interface KindPickerProps {
  title: InvoiceTitle | undefined;
  kind: InvoiceKind;
  onChange: (kind: InvoiceKind) => void;
}

export function KindPicker({ title, kind, onChange }: KindPickerProps): ReactNode {
  const t = useInvoiceStrings();
  const kinds: readonly InvoiceKind[] = title ? listInvoiceKinds(title) : INVOICE_KINDS;

  return (
    <Column gap="xs">
      <Caption bold>{t('kind')}</Caption>
      <ChipGroup
        label={t('kind')}
        options={kinds.map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={onChange}
      />
      <Caption>{t(kinds.includes('special') ? 'kindHint' : 'personKindHint')}</Caption>
    </Column>
  );
}
