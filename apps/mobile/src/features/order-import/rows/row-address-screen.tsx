import { getCenterPlace, type Address } from '@coldchain/domain';
import { useAtomValue } from 'jotai';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { AddressForm } from '../../addresses/address-form';
import { ADDRESS_TEXT_FIELDS } from '../../addresses/address-form-state';
import type { Draft } from '../../booking/draft';
import { assignAddress, toAddress } from '../../booking/draft-addresses';
import { usePaperReceiptStrings } from '../../paper-receipt/strings';
import { rowEditsAtom, useEditRows, type SheetRow } from '../import-state';
import { useFieldNames, useImportStrings } from '../strings';
import { ProblemsBanner } from './problems-banner';
import { findSheetAddress, toRowDraft } from './row-draft';
import { listCellProblems } from './row-problems';

const BLANK_TEXTS = { text: '', contactName: '', contactPhone: '' };

function findDraftAddress(draft: Draft, slot: string): Address | null | undefined {
  if (slot === 'mailing') return draft.mailingAddress;
  return slot === 'pickup' ? draft.pickup : draft.stops.find(({ key }) => key === slot);
}

function padAddress(address: Partial<Address> = {}): Address | null {
  if (!address.cityCode) return null;
  return { ...BLANK_TEXTS, ...getCenterPlace(address.cityCode), ...address };
}

function getAddressChanges(draft: Draft, slot: string, address: Address): Partial<Draft> {
  if (slot === 'mailing') return { mailingAddress: toAddress(address) };
  if (slot === 'pickup' || slot === 'new' || findDraftAddress(draft, slot)) {
    return assignAddress(draft, slot, address);
  }
  // A mended stop takes its position in the sheet.
  return { stops: sortBy([...draft.stops, { ...toAddress(address), key: slot }], 'key') };
}

export function RowAddressScreen({
  row,
  navigation,
  route,
}: ScreenProps<'ImportAddress'> & { row: SheetRow }): ReactNode {
  const { slot } = route.params;
  const t = useImportStrings();
  const fieldNames = useFieldNames();
  const paperReceiptStrings = usePaperReceiptStrings();
  const edit = useAtomValue(rowEditsAtom)[row.requestId];
  const editRows = useEditRows();

  const draft = toRowDraft(row, edit);
  const draftAddress = findDraftAddress(draft, slot);
  const sheetAddress = draftAddress ? undefined : findSheetAddress(row, slot);
  const usage = slot === 'pickup' || slot === 'mailing' ? slot : 'dropoff';
  const titles = {
    pickup: fieldNames('pickup'),
    dropoff: fieldNames('stops'),
    mailing: paperReceiptStrings('address'),
  };

  function saveAddress(address: Address): void {
    editRows([row], { changes: getAddressChanges(draft, slot, address), reviewedTargets: [slot] });
    navigation.goBack();
  }

  return (
    <AddressForm
      title={`${t('row', { rowNumber: row.rowNumber })} · ${titles[usage]}`}
      subheader={
        <ProblemsBanner
          problems={listCellProblems(row, edit).filter((problem) => problem.slot === slot)}
        />
      }
      usage={usage}
      initialAddress={draftAddress ?? padAddress(sheetAddress)}
      incompleteInputs={sheetAddress && pick(sheetAddress, ADDRESS_TEXT_FIELDS)}
      marketsOnly={draft.serviceType === 'market' && usage !== 'mailing'}
      onSave={saveAddress}
    />
  );
}
