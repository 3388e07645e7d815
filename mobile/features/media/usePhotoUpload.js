import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '#mobile/platform/api-error';
import { pickPhoto } from '#mobile/platform/pickers';
import { useAccount } from '#mobile/platform/session';
import { checkFile, uploadFile } from '#mobile/platform/transfers';
import { usePhotosPermission } from './usePermission';

/**
 * `choose()` picks, converts, checks and uploads a photo. It resolves to the Media record, with a
 * `localUri` to show until it is attached, or to null; `error` then says why, unless the user
 * backed out. `progress` runs from 0 to 1.
 */
export function usePhotoUpload() {
  const { t } = useTranslation('media');
  const account = useAccount();
  const photos = usePhotosPermission();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  async function choose() {
    setFailure(null);
    try {
      const picked = (await photos.obtain()) && (await pickPhoto());
      if (!picked) return null;
      const file = checkFile(picked, { photoOnly: true });
      setProgress(0);
      const media = await uploadFile(account, file, { onProgress: setProgress });
      return { ...media, localUri: file.uri };
    } catch (error) {
      setFailure(errorMessage(error));
      return null;
    } finally {
      setProgress(null);
    }
  }

  return {
    choose,
    progress,
    uploading: progress !== null,
    denied: photos.denied,
    error: photos.denied ? t('photosDenied') : failure,
  };
}
