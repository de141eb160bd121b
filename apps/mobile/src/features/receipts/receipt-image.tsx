import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { Dialog } from '../../ui/dialog';
import { IconTile } from '../../ui/icon';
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
      <Touchable aria-label={t('enlarge')} onPress={() => setIsEnlarged(true)}>
        <Image {...imageProps} style={[styles.preview, { aspectRatio }]} />
        <View style={styles.zoomIcon}>
          <IconTile icon={ZoomIn} size={16} />
        </View>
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
  zoomIcon: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
