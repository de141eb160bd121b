import type { SavedAddress } from '@coldchain/contract';
import { MAX_SAVED_ADDRESSES, searchSavedAddresses } from '@coldchain/domain';
import BookUser from 'lucide-react-native/icons/book-user';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { QueryPlaceholder, StaleDataBanner } from '../../ui/query-view';
import { useRefreshControl } from '../../ui/refresh-control';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { VirtualList } from '../../ui/virtual-list';
import { CallContactButton } from './contact';
import { useDeleteAddress, useSavedAddresses } from './queries';
import { SavedAddressLines } from './saved-address-lines';
import { useAddressStrings } from './strings';

const useStrings = defineStrings({
  search: { en: 'Search addresses', zh: '搜索地址' },
  searchHint: { en: 'Label, city or contact', zh: '标签、城市或联系人' },
  noMatches: { en: 'No address matches', zh: '没有匹配的地址' },
  empty: { en: 'No saved addresses', zh: '暂无常用地址' },
  emptyDetail: {
    en: 'Add your warehouses and customers, then choose them in one tap when you book.',
    zh: '添加常用仓库和客户地址，下单时一键选用。',
  },
  full: {
    en: 'The book holds {{max}} addresses. Delete one to add another.',
    zh: '最多保存 {{max}} 个地址，请先删除一个。',
  },
  deleteEntry: { en: 'Delete {{name}}', zh: '删除{{name}}' },
  deleteTitle: { en: 'Delete this address?', zh: '删除该地址？' },
  deleteMessage: {
    en: '“{{name}}” leaves your address book. Your orders keep their addresses.',
    zh: '“{{name}}”将从地址簿中删除，已有运单不受影响。',
  },
  delete: { en: 'Delete', zh: '删除' },
});

const getEntryName = ({ label, text }: SavedAddress): string => label || text;

function DeleteDialog({
  address,
  onClose,
}: {
  address: SavedAddress;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const deletion = useDeleteAddress(address.id);

  return (
    <ConfirmDialog
      title={t('deleteTitle')}
      message={t('deleteMessage', { name: getEntryName(address) })}
      confirmLabel={t('delete')}
      mutation={deletion}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

interface AddressCardProps {
  address: SavedAddress;
  onEdit: () => void;
  onDelete: () => void;
}

function AddressCard({ address, onEdit, onDelete }: AddressCardProps): ReactNode {
  const t = useStrings();

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill>
          <Touchable onPress={onEdit}>
            <Row>
              <Column fill>
                <SavedAddressLines address={address} />
              </Column>
              <Icon icon={Pencil} />
            </Row>
          </Touchable>
        </Column>
        <Column>
          <CallContactButton contact={address} />
          <IconButton
            label={t('deleteEntry', { name: getEntryName(address) })}
            icon={Trash}
            color="neutral"
            onPress={onDelete}
          />
        </Column>
      </Row>
    </Card>
  );
}

export function AddressBookScreen({ navigation }: ScreenProps<'AddressBook'>): ReactNode {
  const t = useStrings();
  const addressStrings = useAddressStrings();
  const query = useSavedAddresses();
  const refreshControl = useRefreshControl(query.refetch);
  const [searchInput, setSearchInput] = useState('');
  const [addressToDelete, setAddressToDelete] = useState<SavedAddress | null>(null);

  const addresses = query.data ?? [];
  const isFull = addresses.length >= MAX_SAVED_ADDRESSES;

  function addAddress(): void {
    setSearchInput('');
    navigation.navigate('NewAddress');
  }

  const emptyState =
    addresses.length === 0 ? (
      <EmptyState icon={BookUser} title={t('empty')} detail={t('emptyDetail')} />
    ) : (
      <EmptyState icon={SearchX} title={t('noMatches')} />
    );
  const subheader = (
    <>
      {addresses.length > 0 && (
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={searchInput}
          onChangeText={setSearchInput}
        />
      )}
      <StaleDataBanner query={query} />
    </>
  );
  const footer = (
    <>
      {isFull && <Banner tone="warning" title={t('full', { max: MAX_SAVED_ADDRESSES })} />}
      <Button
        icon={Plus}
        label={addressStrings('addAddress')}
        disabled={isFull}
        onPress={addAddress}
      />
    </>
  );

  return (
    <Screen
      title={addressStrings('addressBook')}
      scrollable={false}
      subheader={subheader}
      footer={footer}
    >
      <VirtualList
        data={searchSavedAddresses(searchInput, addresses)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AddressCard
            address={item}
            onEdit={() => navigation.navigate('EditAddress', { addressId: item.id })}
            onDelete={() => setAddressToDelete(item)}
          />
        )}
        ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
        // The default would keep a newly added first entry scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
      {addressToDelete && (
        <DeleteDialog address={addressToDelete} onClose={() => setAddressToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  card: { marginBottom: SPACING.md, paddingRight: SPACING.sm },
});
