import type { InvoiceTitle } from '@coldchain/contract';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { ChoiceCard } from '../../../ui/choice-card';
import { Column, Row } from '../../../ui/layout';
import { QueryPlaceholder } from '../../../ui/query-view';
import { AddTitleButton } from '../add-title-button';
import { useInvoiceStrings } from '../strings';
import { TitleDialog } from '../title-dialog';
import { TitleLines } from '../title-lines';
import { useInvoiceTitles } from '../title-queries';

interface TitlePickerProps {
  selectedTitle: InvoiceTitle | undefined;
  onChange: (titleId: string) => void;
}

export function TitlePicker({ selectedTitle, onChange }: TitlePickerProps): ReactNode {
  const t = useInvoiceStrings();
  const [editedTitle, setEditedTitle] = useState<InvoiceTitle | null>(null);
  const closeDialog = (): void => setEditedTitle(null);
  const query = useInvoiceTitles();
  if (!query.data) return <QueryPlaceholder query={query} />;

  return (
    <>
      {query.data.length > 0 && (
        <Column role="radiogroup" aria-label={t('title')} gap="sm">
          {query.data.map((title) => (
            <ChoiceCard
              key={title.id}
              isSelected={title.id === selectedTitle?.id}
              onPress={() => onChange(title.id)}
            >
              <TitleLines title={title} />
            </ChoiceCard>
          ))}
        </Column>
      )}
      <Row>
        <Column fill>
          <AddTitleButton variant="tinted" onAdded={({ id }) => onChange(id)} />
        </Column>
        {selectedTitle && (
          <Button
            variant="plain"
            label={t('editTitle')}
            onPress={() => setEditedTitle(selectedTitle)}
          />
        )}
      </Row>
      {editedTitle && (
        <TitleDialog savedTitle={editedTitle} onSaved={closeDialog} onClose={closeDialog} />
      )}
    </>
  );
}
