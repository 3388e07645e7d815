import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { megabytes } from '#rules/attachments.js';
import { Button, Notice, SettingsRow, Sheet } from '#mobile/components';
import { errorMessage } from '#mobile/platform/api-error';
import { pickFile, pickPhoto } from '#mobile/platform/pickers';
import { checkFile } from '#mobile/platform/transfers';
import { CameraSheet } from './CameraSheet';
import { usePermission, usePhotosPermission } from './usePermission';

/** An option that needs a permission. Denied, it is disabled, with the reason and the way back. */
function GuardedOption({ permission, explanation, onPress, ...row }) {
  const { t } = useTranslation('media');
  const allow = permission.canAskAgain
    ? { title: t('allow'), onPress: permission.obtain }
    : { title: t('openSettings'), onPress: () => openSettings() };
  return (
    <>
      <SettingsRow
        flat
        disabled={permission.denied}
        onPress={async () => (await permission.obtain()) && onPress()}
        {...row}
      />
      {permission.denied && (
        <Notice
          text={explanation}
          action={Platform.OS !== 'web' && <Button small variant="outlined" {...allow} />}
        />
      )}
    </>
  );
}

/** Camera, gallery or file. `onFile` gets only a file of a type and size that may be sent. */
export function AttachSheet({ onFile, onClose }) {
  const { t } = useTranslation('media');
  const camera = usePermission(useCameraPermissions());
  const photos = usePhotosPermission();
  const [shooting, setShooting] = useState(false);
  const [failure, setFailure] = useState(null);

  // The sheet stays open under the system's picker: iOS can't present one while a modal closes.
  async function attach(pick) {
    setFailure(null);
    setShooting(false);
    try {
      const file = await pick();
      if (!file) return;
      await onFile(checkFile(file));
      onClose();
    } catch (error) {
      setFailure(errorMessage(error));
    }
  }

  return (
    <Sheet title={t('attach')} onClose={onClose}>
      {failure && <Notice tone="danger" text={failure} />}
      <View className="gap-1">
        <GuardedOption
          icon="camera-outline"
          title={t('camera')}
          text={t('cameraHint')}
          permission={camera}
          explanation={t('cameraDenied')}
          onPress={() => setShooting(true)}
        />
        <GuardedOption
          icon="images-outline"
          title={t('gallery')}
          text={t('galleryHint', { size: megabytes('image') })}
          permission={photos}
          explanation={t('photosDenied')}
          onPress={() => attach(pickPhoto)}
        />
        <SettingsRow
          flat
          icon="document-outline"
          title={t('file')}
          text={t('fileHint', { size: megabytes('document') })}
          onPress={() => attach(pickFile)}
        />
      </View>
      {shooting && (
        <CameraSheet onPhoto={(photo) => attach(() => photo)} onClose={() => setShooting(false)} />
      )}
    </Sheet>
  );
}
