import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../src/device/media-services';
import { ensureTemporaryDirectory } from './temporary-files';

export function createShareSheetAdapter(): ShareSheet {
  return {
    async shareFile({ name, mimeType, content }) {
      // The name can contain users' text. The file stays, because the receiving app may read it after shareAsync resolves.
      const file = new File(ensureTemporaryDirectory(), name.replace(/[^\w.-]+/g, '-'));
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
