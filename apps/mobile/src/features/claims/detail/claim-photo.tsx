import type { PhotoSize } from '@coldchain/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useStoredImage } from '../../../api/image-queries';
import { useApi } from '../../../api/services';
import { Dialog } from '../../../ui/dialog';
import { Icon } from '../../../ui/icon';
import { QueryPlaceholder } from '../../../ui/query-view';
import { Touchable } from '../../../ui/touchable';
import { PhotoTile } from '../photo-tile';

interface ClaimPhotoProps {
  claimId: string;
  photoId: string;
  label: string;
}

function useClaimPhoto(
  { claimId, photoId }: ClaimPhotoProps,
  size: PhotoSize,
): UseQueryResult<string> {
  const api = useApi();
  return useStoredImage(`claim-${photoId}-${size}`, () =>
    api.getClaimPhoto({ params: { claimId, photoId }, query: { size } }),
  );
}

function FullPhoto(props: ClaimPhotoProps): ReactNode {
  const query = useClaimPhoto(props, 'full');
  if (query.data === undefined) return <QueryPlaceholder query={query} />;

  return (
    <Image
      accessibilityLabel={props.label}
      source={{ uri: query.data }}
      resizeMode="contain"
      style={styles.fullPhoto}
    />
  );
}

/** A thumbnail that opens the photo. */
export function ClaimPhoto(props: ClaimPhotoProps): ReactNode {
  const { data: uri } = useClaimPhoto(props, 'thumbnail');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={props.label} onPress={() => setIsOpen(true)}>
        <PhotoTile uri={uri} overlay={uri === undefined && <Icon icon={Images} />} />
      </Touchable>
      {isOpen && (
        <Dialog title={props.label} onClose={() => setIsOpen(false)}>
          <FullPhoto {...props} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fullPhoto: { width: '100%', aspectRatio: 3 / 4 } });
