import type { InvoiceTitle } from '@coldchain/contract';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AddTitleButton } from './add-title-button';
import { useInvoiceStrings } from './strings';
import { TitleDialog } from './title-dialog';
import { TitleLines } from './title-lines';
import { useDeleteInvoiceTitle, useInvoiceTitles } from './title-queries';

function DeleteTitleDialog({
  title,
  onClose,
}: {
  title: InvoiceTitle;
  onClose: () => void;
}): ReactNode {
  const t = useInvoiceStrings();
  const deletion = useDeleteInvoiceTitle(title.id);

  return (
    <ConfirmDialog
      title={t('deleteTitle')}
      message={t('deleteTitleMessage', { title: title.title })}
      confirmLabel={t('delete')}
      mutation={deletion}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}

function TitleCard({ title }: { title: InvoiceTitle }): ReactNode {
  const t = useInvoiceStrings();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Card role="group" aria-label={title.title}>
      <Row gap="xs">
        <TitleLines title={title} />
        <IconButton
          label={t('editTitle')}
          icon={Pencil}
          color="primary"
          onPress={() => setOpenDialog('edit')}
        />
        <IconButton
          label={t('deleteTitle')}
          icon={Trash}
          color="neutral"
          onPress={() => setOpenDialog('delete')}
        />
      </Row>
      {openDialog === 'edit' && (
        <TitleDialog savedTitle={title} onSaved={closeDialog} onClose={closeDialog} />
      )}
      {openDialog === 'delete' && <DeleteTitleDialog title={title} onClose={closeDialog} />}
    </Card>
  );
}

export function InvoiceTitlesScreen(): ReactNode {
  const t = useInvoiceStrings();
  const query = useInvoiceTitles();

  return (
    <Screen title={t('titles')} onRefresh={query.refetch} footer={<AddTitleButton />}>
      <QueryView query={query}>
        {(titles) =>
          titles.length === 0 ? (
            <EmptyState icon={Building} title={t('noTitles')} detail={t('noTitlesHint')} />
          ) : (
            titles.map((title) => <TitleCard key={title.id} title={title} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
