import { useCameraPermissions } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { useState } from 'react';

import type { Picture } from '../../device/device';

import { useLatest } from './useLatest';

const LONGEST_SIDE = 800;
const JPEG_QUALITY = 0.7;

export interface Photo extends Picture {
  fromLibrary: boolean;
}

export type Facing = keyof typeof CameraType;

interface PhotoSources {
  /** Opens the library instead where the camera is denied, or has just failed. */
  openCamera: (facing: Facing) => Promise<void>;
  openLibrary: () => Promise<void>;
  busy: boolean;
  failure: string | undefined;
}

async function shrink({ uri, width, height }: ImagePickerAsset): Promise<Picture> {
  const side = Math.min(LONGEST_SIDE, Math.max(width, height));
  const image = await ImageManipulator.manipulate(uri)
    .resize(width > height ? { width: side } : { height: side })
    .renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, mimeType: 'image/jpeg' };
}

export function usePhotoCapture(onPhoto: (photo: Photo) => void): PhotoSources {
  const [, requestCamera] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  // The person may go on signing while the photo is being shrunk.
  const latestOnPhoto = useLatest(onPhoto);

  const capture = async (camera: Facing | null): Promise<void> => {
    try {
      const { assets } = await (camera
        ? launchCameraAsync({ cameraType: CameraType[camera] })
        : launchImageLibraryAsync());
      if (assets?.[0]) {
        setStatus('busy');
        const picture = await shrink(assets[0]);
        latestOnPhoto.current({ ...picture, fromLibrary: !camera });
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  };

  return {
    async openCamera(facing) {
      const { granted } = await requestCamera();
      await capture(granted && status !== 'failed' ? facing : null);
    },
    openLibrary: () => capture(null),
    busy: status === 'busy',
    failure: status === 'failed' ? 'That photo did not work. Choose another.' : undefined,
  };
}
