import { parseValue, phoneField, type ParsedAddress } from '@coldchain/contract';
import without from 'lodash/without';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ADDRESS_TEXT_FIELDS } from './address-form-state';
import { useAddressStrings } from './strings';

const useStrings = defineStrings({
  filled: { en: 'Filled in below. Check it before you save.', zh: '已填入下方，请核对后保存。' },
  incomplete: { en: 'Not recognized: {{fields}}', zh: '未识别到：{{fields}}' },
  unplaced: { en: 'Some text was left out', zh: '以下内容未填入' },
  unplacedDetail: {
    en: 'Tap what belongs in the street address.',
    zh: '如属于详细地址，点一下即可补上。',
  },
  addToStreet: { en: 'Add {{piece}} to the street address', zh: '将{{piece}}补入详细地址' },
});

function PieceButton({ piece, onPress }: { piece: string; onPress: () => void }): ReactNode {
  const t = useStrings();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('addToStreet', { piece })}
      onPress={onPress}
      style={[styles.piece, { backgroundColor: colors.surface }]}
    >
      <Row gap="xs">
        <Icon icon={Plus} color="primary" size={18} />
        <Text>{piece}</Text>
      </Row>
    </Touchable>
  );
}

interface ParseResultProps {
  parsed: ParsedAddress;
  hasPlace: boolean;
  onAddToStreet: (piece: string) => void;
}

/** Shows success only if every field is filled and no text is left over. */
export function ParseResult({ parsed, hasPlace, onAddToStreet }: ParseResultProps): ReactNode {
  const t = useStrings();
  const addressStrings = useAddressStrings();
  const [pieces, setPieces] = useState(parsed.unplaced);

  const missingFields = [
    ...(hasPlace ? [] : [addressStrings('search')]),
    ...ADDRESS_TEXT_FIELDS.filter((field) => parsed[field] === null).map((field) =>
      addressStrings(field),
    ),
  ].join(addressStrings('listSeparator'));
  const hasOnlyOtherPhones =
    parsed.contactPhone !== null && !parseValue(phoneField, parsed.contactPhone);
  if (missingFields === '' && !hasOnlyOtherPhones && pieces.length === 0) {
    return <Banner tone="success" title={t('filled')} />;
  }

  function addPiece(piece: string): void {
    setPieces((current) => without(current, piece));
    onAddToStreet(piece);
  }

  return (
    <>
      {missingFields !== '' && (
        <Banner tone="warning" title={t('incomplete', { fields: missingFields })} />
      )}
      {hasOnlyOtherPhones && <Banner tone="warning" title={addressStrings('mainPhoneRequired')} />}
      {pieces.length > 0 && (
        <Banner tone="warning" title={t('unplaced')} detail={t('unplacedDetail')}>
          <Row wrap>
            {pieces.map((piece) => (
              <PieceButton key={piece} piece={piece} onPress={() => addPiece(piece)} />
            ))}
          </Row>
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  piece: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
