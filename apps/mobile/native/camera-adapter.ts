import { PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE_PX } from '@campus/domain';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { launchCamera, type OptionsCommon } from 'react-native-image-picker';
import type { CameraService } from '../src/device/media-services';
import { moveToTemporaryDirectory } from './temporary-files';

// react-native-image-picker resizes only when both maxWidth and maxHeight are set.
export const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_LONG_SIDE_PX,
  maxHeight: PHOTO_LONG_SIDE_PX,
  quality: PHOTO_JPEG_QUALITY,
};

export function createCameraAdapter(): CameraService {
  return {
    hasPermission: async () => (await getCameraPermissionsAsync()).granted,
    async takePhoto() {
      // launchCamera does not check the permission on iOS, and does not prompt for it on Android.
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };

      const response = await launchCamera({
        ...PHOTO_OPTIONS,
        cameraType: 'front',
        saveToPhotos: false,
        presentationStyle: 'fullScreen',
      });
      if (response.didCancel) return { status: 'cancelled' };
      // launchCamera reports a failure by resolving with errorCode and no assets.
      const uri = response.assets?.[0]?.uri;
      return uri
        ? { status: 'captured', uri: (await moveToTemporaryDirectory(uri)).uri }
        : { status: 'unavailable' };
    },
  };
}
