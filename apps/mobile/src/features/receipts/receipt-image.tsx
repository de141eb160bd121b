import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useReceiptStrings } from './strings';

const ENLARGED_WIDTH = 900;

export function ReceiptImage({
  uri,
  aspectRatio,
}: {
  uri: string;
  aspectRatio: number;
}): ReactNode {
  const t = useReceiptStrings();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const imageProps = { source: { uri }, accessibilityLabel: t('image') };

  return (
    <>
      <Touchable onPress={() => setIsEnlarged(true)}>
        <Image {...imageProps} style={[styles.preview, { aspectRatio }]} />
        <Row gap="xs" style={styles.hint}>
          <Icon icon={ZoomIn} size={16} />
          <Caption>{t('enlarge')}</Caption>
        </Row>
      </Touchable>
      {isEnlarged && (
        <Dialog title={t('image')} onClose={() => setIsEnlarged(false)}>
          <ScrollView horizontal tabIndex={0}>
            <Image {...imageProps} style={{ width: ENLARGED_WIDTH, aspectRatio }} />
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', borderRadius: RADII.control },
  hint: { justifyContent: 'center', paddingTop: SPACING.sm },
});
