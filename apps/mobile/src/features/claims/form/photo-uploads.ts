import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../../api/services';
import type { PickedPhoto } from '../../../platform/photo-picker';

export interface PhotoUpload {
  photo: PickedPhoto;
  isPending: boolean;
  error: Error | null;
}

export interface PhotoUploads {
  uploads: PhotoUpload[];
  addPhotos: (photos: PickedPhoto[]) => void;
  removePhoto: (photo: PickedPhoto) => void;
  /** Waits for the uploads in progress, and repeats those that failed. */
  getPhotoIds: () => Promise<string[]>;
}

/** Uploads each photo as soon as it is added, so that the shipper can type meanwhile. */
export function usePhotoUploads(orderId: string): PhotoUploads {
  const api = useApi();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [requestsByPhoto] = useState(() => new WeakMap<PickedPhoto, Promise<{ id: string }>>());

  function replaceUpload(upload: PhotoUpload): void {
    setUploads((current) =>
      current.map((other) => (other.photo === upload.photo ? upload : other)),
    );
  }

  const { mutateAsync } = useMutation({
    // A scope runs its mutations one at a time, so that each upload has the whole connection.
    scope: { id: `claim-photos-${orderId}` },
    mutationFn: ({ body, contentType }: PickedPhoto) =>
      api.uploadClaimPhoto({ params: { orderId }, body, contentType }),
    onMutate: (photo) => replaceUpload({ photo, isPending: true, error: null }),
    onError: (_error, photo) => requestsByPhoto.delete(photo),
    onSettled: (_reply, error, photo) => replaceUpload({ photo, isPending: false, error }),
  });

  async function uploadPhoto(photo: PickedPhoto): Promise<string> {
    const request = requestsByPhoto.get(photo) ?? mutateAsync(photo);
    requestsByPhoto.set(photo, request);
    return (await request).id;
  }

  return {
    uploads,
    addPhotos(photos) {
      const newUploads = photos.map((photo) => ({ photo, isPending: true, error: null }));
      setUploads((current) => [...current, ...newUploads]);
      void Promise.allSettled(photos.map(uploadPhoto));
    },
    removePhoto: (photo) =>
      setUploads((current) => current.filter((upload) => upload.photo !== photo)),
    getPhotoIds: () => Promise.all(uploads.map(({ photo }) => uploadPhoto(photo))),
  };
}
