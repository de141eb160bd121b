import type { ReactNode } from 'react';

import { ChoiceCard } from '../../../ui/choice-card';
import { Column } from '../../../ui/layout';
import { QueryPlaceholder } from '../../../ui/query-view';
import { AddTitleButton } from '../add-title-button';
import { useInvoiceStrings } from '../strings';
import { TitleLines } from '../title-lines';
import { useInvoiceTitles } from '../title-queries';

interface TitlePickerProps {
  titleId: string | undefined;
  onChange: (titleId: string) => void;
}

export function TitlePicker({ titleId, onChange }: TitlePickerProps): ReactNode {
  const t = useInvoiceStrings();
  const query = useInvoiceTitles();
  if (!query.data) return <QueryPlaceholder query={query} />;

  return (
    <>
      {query.data.length > 0 && (
        <Column role="radiogroup" aria-label={t('title')} gap="sm">
          {query.data.map((title) => (
            <ChoiceCard
              key={title.id}
              isSelected={title.id === titleId}
              onPress={() => onChange(title.id)}
            >
              <TitleLines title={title} />
            </ChoiceCard>
          ))}
        </Column>
      )}
      <AddTitleButton variant="tinted" onAdded={({ id }) => onChange(id)} />
    </>
  );
}
