import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, Sheet } from '#mobile/components';
import { jpegAt } from '#mobile/platform/pickers';

/** The viewfinder. `onPhoto` gets the picture as a picked file. */
export function CameraSheet({ onPhoto, onClose }) {
  const { t } = useTranslation('media');
  const camera = useRef(null);
  const [facing, setFacing] = useState('back');
  const [phase, setPhase] = useState('starting');

  async function shoot() {
    setPhase('shooting');
    try {
      const { uri } = await camera.current.takePictureAsync({ quality: 0.8, imageType: 'jpg' });
      await onPhoto(await jpegAt(uri));
    } catch {
      setPhase('failed');
    }
  }

  const flip = () => setFacing(facing === 'back' ? 'front' : 'back');

  return (
    <Sheet
      tall
      scroll={false}
      title={t('camera')}
      onClose={onClose}
      action={<IconButton icon="camera-reverse-outline" label={t('switchCamera')} onPress={flip} />}
      footer={
        <>
          {phase === 'failed' && <Notice tone="danger" text={t('cameraFailed')} />}
          <Button
            icon="camera"
            title={t('takePhoto')}
            disabled={phase === 'starting'}
            loading={phase === 'shooting'}
            onPress={shoot}
          />
        </>
      }
    >
      <CameraView
        ref={camera}
        facing={facing}
        style={{ flex: 1 }}
        onCameraReady={() => setPhase('ready')}
        onMountError={() => setPhase('failed')}
      />
    </Sheet>
  );
}
