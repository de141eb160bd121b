import { MAX_DRIVER_NOTE_LENGTH, MAX_GOODS_NAME_LENGTH } from '@coldchain/contract';
import { formatNumber } from '@coldchain/presentation';
import sumBy from 'lodash/sumBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { defineStrings } from '../../../i18n/define-strings';
import { useFormat } from '../../../i18n/format';
import { Card, TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Divider, Row } from '../../../ui/layout';
import { Caption, FieldError, Heading, Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useDraft, useUpdateDraft } from '../draft';
import { parsePieces } from '../driver-details';
import type { StepProps } from './step-props';

const useStrings = defineStrings({
  title: { en: 'Details for the driver (optional)', zh: '给司机的信息（选填）' },
  contents: { en: 'Name of the goods, a note', zh: '货物名称、备注' },
  contentsWithStops: {
    en: 'Name of the goods, a note, pieces per stop',
    zh: '货物名称、备注、各卸货地件数',
  },
  goodsName: { en: 'Name of the goods', zh: '货物名称' },
  goodsNameExample: { en: 'Such as peeled shrimp', zh: '如：冷冻虾仁' },
  goodsNameInvalid: {
    en: 'Use one line of {{max}} characters or fewer',
    zh: '请输入 {{max}} 字以内的单行文字',
  },
  driverNote: { en: 'Note for the driver', zh: '给司机的备注' },
  driverNoteExample: {
    en: 'Such as: east gate, call an hour ahead',
    zh: '如：东门进，提前一小时电话联系',
  },
  driverNoteHint: {
    en: 'Only the carrier that takes the order sees it.',
    zh: '承运方接单后才能看到。',
  },
  driverNoteInvalid: { en: 'Use {{max}} characters or fewer', zh: '请输入 {{max}} 字以内的文字' },
  stopPieces: { en: 'Pieces per stop', zh: '各卸货地件数' },
  piecesUnit: { en: 'pcs', zh: '件' },
  piecesInvalid: { en: 'Enter a whole number above 0', zh: '请输入大于 0 的整数' },
  assigned: {
    en: '{{assigned}} of {{total}} pieces assigned',
    zh: '共 {{total}} 件，已分配 {{assigned}} 件',
  },
  mismatch: {
    en: 'The stops add up to {{assigned}}, but the order has {{total}} pieces',
    zh: '各卸货地合计 {{assigned}} 件，与总件数 {{total}} 件不符',
  },
});

function GoodsNameField({ values }: Pick<StepProps, 'values'>): ReactNode {
  const t = useStrings();
  const updateDraft = useUpdateDraft();

  return (
    <TextField
      label={t('goodsName')}
      placeholder={t('goodsNameExample')}
      value={useDraft().goodsName ?? ''}
      onChangeText={(goodsName) => updateDraft({ goodsName })}
      error={
        values.goodsName === undefined && t('goodsNameInvalid', { max: MAX_GOODS_NAME_LENGTH })
      }
    />
  );
}

function DriverNoteField({ values }: Pick<StepProps, 'values'>): ReactNode {
  const t = useStrings();
  const updateDraft = useUpdateDraft();

  return (
    <TextField
      multiline
      label={t('driverNote')}
      placeholder={t('driverNoteExample')}
      hint={t('driverNoteHint')}
      value={useDraft().driverNote ?? ''}
      onChangeText={(driverNote) => updateDraft({ driverNote })}
      error={
        values.driverNote === undefined && t('driverNoteInvalid', { max: MAX_DRIVER_NOTE_LENGTH })
      }
    />
  );
}

/** Renders nothing unless the draft has several stops. */
function StopPiecesFields({
  values,
  showErrors,
}: Pick<StepProps, 'values' | 'showErrors'>): ReactNode {
  const t = useStrings();
  const { formatRegion, formatStop } = useFormat();
  const { stops, piecesByStopKey = {} } = useDraft();
  const updateDraft = useUpdateDraft();
  if (stops.length < 2) return null;

  const isInvalid = showErrors && values.stopPieces === undefined;
  const assignedPieces = sumBy(stops, ({ key }) => parsePieces(piecesByStopKey[key]) ?? 0);
  const counts = {
    assigned: formatNumber(assignedPieces),
    total: formatNumber(values.pieces ?? 0),
  };
  const total =
    isInvalid && assignedPieces !== values.pieces ? (
      <FieldError>{t('mismatch', counts)}</FieldError>
    ) : (
      <Caption>{t('assigned', counts)}</Caption>
    );

  return (
    <>
      <Divider />
      <Heading>{t('stopPieces')}</Heading>
      {stops.map((stop, index) => (
        <TextField
          key={stop.key}
          label={`${formatStop(index + 1, stops.length)} · ${formatRegion(stop)} ${stop.text}`}
          unit={t('piecesUnit')}
          inputMode="numeric"
          value={piecesByStopKey[stop.key] ?? ''}
          onChangeText={(text) =>
            updateDraft({ piecesByStopKey: { ...piecesByStopKey, [stop.key]: text } })
          }
          error={isInvalid && !parsePieces(piecesByStopKey[stop.key]) && t('piecesInvalid')}
        />
      ))}
      {values.pieces !== undefined && values.stopPieces !== null && total}
    </>
  );
}

/** Collapsed until it is pressed, unless one of its fields has input. */
export function DriverDetailsCard({
  values,
  showErrors,
}: Pick<StepProps, 'values' | 'showErrors'>): ReactNode {
  const t = useStrings();
  const { stops } = useDraft();
  const { goodsName, driverNote, stopPieces } = values;
  const hasInput = [goodsName, driverNote, stopPieces].some((value) => value !== null);
  const [isExpanded, setIsExpanded] = useState(hasInput);
  // The summary opens this step a second time, so input can appear while this card is collapsed.
  if (hasInput && !isExpanded) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <TouchableCard aria-expanded={false} onPress={() => setIsExpanded(true)}>
        <Row gap="md">
          <Column fill>
            <Text>{t('title')}</Text>
            <Caption>{t(stops.length > 1 ? 'contentsWithStops' : 'contents')}</Caption>
          </Column>
          <Icon icon={ChevronDown} color="outline" />
        </Row>
      </TouchableCard>
    );
  }
  return (
    <Card title={t('title')}>
      <GoodsNameField values={values} />
      <DriverNoteField values={values} />
      <StopPiecesFields values={values} showErrors={showErrors} />
    </Card>
  );
}
