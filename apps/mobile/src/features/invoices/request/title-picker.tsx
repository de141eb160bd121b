import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { ChoiceCard } from '../../../ui/choice-card';
import { Column, Row } from '../../../ui/layout';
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
  const navigation = useAppNavigation();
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
      <Row>
        <Column fill>
          <AddTitleButton variant="tinted" onAdded={({ id }) => onChange(id)} />
        </Column>
        {query.data.length > 0 && (
          <Button
            variant="plain"
            label={t('manageTitles')}
            onPress={() => navigation.navigate('InvoiceTitles')}
          />
        )}
      </Row>
    </>
  );
}
