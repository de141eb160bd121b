import { hasErrorCode, MAX_CLAIM_PHOTOS } from '@coldchain/contract';
import noop from 'lodash/noop';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { mayHaveSucceeded } from '../../../api/outcome';
import { defineStrings } from '../../../i18n/define-strings';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Caption, FieldError } from '../../../ui/text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { PhotoTile } from '../photo-tile';
import { useClaimStrings } from '../strings';
import { PhotoButtons } from './photo-buttons';
import type { PhotoUpload, PhotoUploads } from './photo-uploads';

const useStrings = defineStrings({
  photos: { en: 'Photos (optional) · {{added}}/{{max}}', zh: '照片（选填）· {{added}}/{{max}}' },
  remove: { en: 'Remove photo {{number}}', zh: '删除照片 {{number}}' },
  uploading: { en: 'Uploading', zh: '上传中' },
  retry: { en: 'Retry upload', zh: '重新上传' },
  interrupted: {
    en: 'Photo {{number}} did not upload. Retry, or remove it.',
    zh: '照片 {{number}} 上传失败，请重新上传或删除。',
  },
  unreadable: {
    en: 'Photo {{number}} is not a JPEG, PNG or WebP image of up to 10 MB. Remove it.',
    zh: '照片 {{number}} 不是 10 MB 以内的 JPEG、PNG 或 WebP 图片，请删除。',
  },
  refused: {
    en: 'This order takes no more photos now. Remove photo {{number}}.',
    zh: '该运单暂时不能再上传照片，请删除照片 {{number}}。',
  },
});

function classifyUploadError(error: Error): 'interrupted' | 'refused' | 'unreadable' {
  if (mayHaveSucceeded(error)) return 'interrupted';
  return hasErrorCode(error, 'conflict', 'limit_reached') ? 'refused' : 'unreadable';
}

interface UploadTileProps {
  upload: PhotoUpload;
  number: number;
  onRemove: () => void;
}

function UploadTile({ upload, number, onRemove }: UploadTileProps): ReactNode {
  const t = useStrings();
  const claimStrings = useClaimStrings();
  const { colors } = useTheme();
  const overlay = upload.isPending ? (
    <ActivityIndicator aria-label={t('uploading')} />
  ) : (
    upload.error && <Icon icon={TriangleAlert} color="danger" size={24} />
  );

  return (
    <View role="group" aria-label={claimStrings('photo', { number })}>
      <PhotoTile uri={upload.photo.uri} overlay={overlay} />
      <Touchable aria-label={t('remove', { number })} onPress={onRemove} style={styles.remove}>
        <View style={[styles.removeIcon, { backgroundColor: colors.brand }]}>
          <Icon icon={X} color="onBrand" size={14} />
        </View>
      </Touchable>
    </View>
  );
}

export function PhotoField({ photoUploads }: { photoUploads: PhotoUploads }): ReactNode {
  const t = useStrings();
  const { uploads, addPhotos, removePhoto, getPhotoIds } = photoUploads;
  const errorTexts = uploads.flatMap(({ error }, index) =>
    error ? [t(classifyUploadError(error), { number: index + 1 })] : [],
  );

  return (
    <Column gap="sm">
      <Caption bold>{t('photos', { added: uploads.length, max: MAX_CLAIM_PHOTOS })}</Caption>
      {uploads.length > 0 && (
        <Row wrap>
          {uploads.map((upload, index) => (
            <UploadTile
              key={upload.photo.uri}
              upload={upload}
              number={index + 1}
              onRemove={() => removePhoto(upload.photo)}
            />
          ))}
        </Row>
      )}
      <FieldError>{errorTexts.join('\n')}</FieldError>
      {uploads.some(({ error }) => mayHaveSucceeded(error)) && (
        <Button variant="plain" label={t('retry')} onPress={() => void getPhotoIds().catch(noop)} />
      )}
      {uploads.length < MAX_CLAIM_PHOTOS && (
        <PhotoButtons maxCount={MAX_CLAIM_PHOTOS - uploads.length} onPick={addPhotos} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: 0, right: 0 },
  removeIcon: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
