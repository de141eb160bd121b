import { formatYuan } from '@coldchain/domain';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useAppNavigation } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { Caption } from '../../../ui/text';
import { useEditRows, type RowEdit, type Sheet } from '../import-state';
import { useAnswerTexts } from '../questions/answer-text';
import { filterByStatus, type PreviewRow } from './preview-rows';

const MAX_ROW_LIST_LENGTH = 60;

const useStrings = defineStrings({
  booked: { en: '{{count}} orders booked', zh: '已下 {{count}} 单' },
  booked_one: { en: '1 order booked', zh: '已下 1 单' },
  bookedDetail: {
    en: '{{total}} in total, to pay after unloading.',
    zh: '运费合计 {{total}}，卸货后结算。',
  },
  problems: { en: '{{count}} rows need fixing', zh: '{{count}} 行需要修改' },
  problems_one: { en: '1 row needs fixing', zh: '1 行需要修改' },
  duplicates: { en: '{{count}} rows may be duplicates', zh: '{{count}} 行可能重复' },
  duplicates_one: { en: '1 row may be a duplicate', zh: '1 行可能重复' },
  leaveOutAll: { en: 'Leave them out', zh: '全部不下单' },
  allowAll: { en: 'Include them', zh: '全部仍要下单' },
  answers: { en: 'Filled in for every row', zh: '已为每一行补充' },
  columns: { en: 'Check the columns', zh: '核对各列' },
  skipped: {
    en: 'Skipped as {{reason}}: rows {{rowNumbers}}',
    zh: '已跳过{{reason}}：第 {{rowNumbers}} 行',
  },
  skipped_one: {
    en: 'Skipped as {{reason}}: row {{rowNumbers}}',
    zh: '已跳过{{reason}}：第 {{rowNumbers}} 行',
  },
  hidden: { en: 'hidden', zh: '隐藏行' },
  total: { en: 'totals', zh: '合计行' },
  sample: { en: 'examples', zh: '示例行' },
  note: { en: 'notes', zh: '说明行' },
});

interface PreviewHeaderProps {
  sheet: Sheet;
  rows: PreviewRow[];
  isSubmitting: boolean;
}

function SheetCard({ sheet }: { sheet: Sheet }): ReactNode {
  const t = useStrings();
  const navigation = useAppNavigation();
  const answerTexts = useAnswerTexts(sheet);

  return (
    <Card>
      <LinkRow
        label={t(answerTexts.length > 0 ? 'answers' : 'columns')}
        detail={answerTexts.join(' · ')}
        onPress={() => navigation.navigate('ImportQuestions')}
      />
      {map(groupBy(sheet.skippedRows, 'reason'), (rows, reason) => (
        <Caption key={reason}>
          {t('skipped', {
            count: rows.length,
            reason: t(reason as Sheet['skippedRows'][number]['reason']),
            rowNumbers: truncate(map(rows, 'rowNumber').join(', '), {
              length: MAX_ROW_LIST_LENGTH,
              separator: ' ',
            }),
          })}
        </Caption>
      ))}
    </Card>
  );
}

export function PreviewHeader({ sheet, rows, isSubmitting }: PreviewHeaderProps): ReactNode {
  const t = useStrings();
  const editRows = useEditRows();
  const bookedRows = filterByStatus(rows, 'booked').filter(
    ({ order }) => order?.status !== 'cancelled',
  );
  const problemRows = filterByStatus(rows, 'problem');
  const duplicateRows = filterByStatus(rows, 'duplicate');
  const editDuplicates = (edit: RowEdit): void => editRows(map(duplicateRows, 'sheetRow'), edit);

  return (
    <>
      {bookedRows.length > 0 && (
        <Banner
          tone="success"
          title={t('booked', { count: bookedRows.length })}
          detail={t('bookedDetail', { total: formatYuan(sumBy(bookedRows, 'order.quoteFen')) })}
        />
      )}
      {problemRows.length > 0 && (
        <Banner tone="warning" title={t('problems', { count: problemRows.length })} />
      )}
      {duplicateRows.length > 0 && (
        <Banner tone="warning" title={t('duplicates', { count: duplicateRows.length })}>
          {duplicateRows.length > 1 && !isSubmitting && (
            <Row wrap>
              <Button
                variant="plain"
                label={t('leaveOutAll')}
                onPress={() => editDuplicates({ isLeftOut: true })}
              />
              <Button
                variant="plain"
                label={t('allowAll')}
                onPress={() => editDuplicates({ allowsDuplicate: true })}
              />
            </Row>
          )}
        </Banner>
      )}
      {bookedRows.length === 0 && !isSubmitting && <SheetCard sheet={sheet} />}
    </>
  );
}
