import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../../i18n/define-strings';
import {
  CameraDeniedError,
  IS_CAMERA_SUPPORTED,
  pickLibraryPhotos,
  takeCameraPhoto,
  type PickedPhoto,
} from '../../../platform/photo-picker';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useShowToast } from '../../../ui/toast';
import { usePurposeDialog } from '../../privacy/purpose-dialog';

const useStrings = defineStrings({
  camera: { en: 'Take photo', zh: '拍照' },
  library: { en: 'Choose photos', zh: '从相册选择' },
  denied: {
    en: 'Camera access is off. Turn it on in the system settings, or choose photos instead.',
    zh: '未获得相机权限，请在系统设置中开启，或从相册选择。',
  },
  failed: { en: 'Could not get the photo. Try again.', zh: '未能获取照片，请重试。' },
  tooMany: {
    en: 'There was room for only {{count}} of these photos.',
    zh: '照片数量已达上限，仅添加了前 {{count}} 张。',
  },
});

interface PhotoButtonsProps {
  maxCount: number;
  onPick: (photos: PickedPhoto[]) => void;
}

export function PhotoButtons({ maxCount, onPick }: PhotoButtonsProps): ReactNode {
  const t = useStrings();
  const showToast = useShowToast();
  const { confirmPurpose, purposeDialog } = usePurposeDialog('camera');

  const picking = useMutation({
    mutationFn: (source: 'camera' | 'library') =>
      source === 'camera' ? takeCameraPhoto(confirmPurpose) : pickLibraryPhotos(maxCount),
    onSuccess(photos) {
      if (photos.length > maxCount) {
        showToast({ tone: 'warning', title: t('tooMany', { count: maxCount }) });
      }
      onPick(photos.slice(0, maxCount));
    },
  });

  return (
    <>
      <Row wrap>
        {IS_CAMERA_SUPPORTED && (
          <Button
            variant="tinted"
            icon={Camera}
            label={t('camera')}
            onPress={() => picking.mutate('camera')}
            style={styles.button}
          />
        )}
        <Button
          variant="tinted"
          icon={Images}
          label={t('library')}
          onPress={() => picking.mutate('library')}
          style={styles.button}
        />
      </Row>
      {picking.error && (
        <Banner
          tone="warning"
          title={t(picking.error instanceof CameraDeniedError ? 'denied' : 'failed')}
        />
      )}
      {purposeDialog}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
