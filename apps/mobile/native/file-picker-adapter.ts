import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker } from '../src/device/media-services';
import { PHOTO_OPTIONS } from './camera-adapter';
import { toDeviceFile } from './file-store-adapter';
import { copyToTemporaryDirectory, moveToTemporaryDirectory } from './temporary-files';

/** Both system pickers run in their own process, so neither needs a permission. */
export function createFilePickerAdapter(): FilePicker {
  return {
    async pickPhoto() {
      // "compatible" converts HEIC, which the server cannot decode, to JPEG.
      const response = await launchImageLibrary({
        ...PHOTO_OPTIONS,
        selectionLimit: 1,
        assetRepresentationMode: 'compatible',
      });
      if (response.errorCode)
        throw new Error(`launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`);
      const uri = response.assets?.[0]?.uri;
      return uri ? toDeviceFile(await moveToTemporaryDirectory(uri)) : null;
    },
    async pickDocument() {
      // No mimeTypes filter, because Android's file providers disagree on the type of a CSV file.
      const { result } = await File.pickFileAsync({ multipleFiles: false });
      if (!result) return null;
      // Android returns the user's own document, and iOS a copy.
      return toDeviceFile(
        Platform.OS === 'android'
          ? await copyToTemporaryDirectory(result)
          : await moveToTemporaryDirectory(result.uri),
      );
    },
  };
}
