import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '../../ui/theme';

const TILE_SIZE = 80;

interface PhotoTileProps {
  uri: string | undefined;
  /** Shown over a dimmed photo. */
  overlay?: ReactNode;
}

/** The caller gives it a label. */
export function PhotoTile({ uri, overlay }: PhotoTileProps): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().tints.neutral }]}>
      {uri !== undefined && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          style={[StyleSheet.absoluteFill, Boolean(overlay) && styles.dimmed]}
        />
      )}
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.25 },
});
