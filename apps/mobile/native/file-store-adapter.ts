import { Directory, File } from 'expo-file-system';
import type { DeviceFile, FileStore } from '../src/device/storage-services';

/** expo/fetch accepts expo-file-system's File as a form part, and throws on a `{ uri, name, type }` object. */
export function toDeviceFile(file: File): DeviceFile {
  return { name: file.name, uri: file.uri, blob: file };
}

export function createFileStoreAdapter(rootDirectory: Directory): FileStore {
  function prepareFile(path: string): File {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
    writeFile: async (path, content) => prepareFile(path).write(content),
    async findFile(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? toDeviceFile(file) : null;
    },
    async deleteFile(path) {
      const file = new File(rootDirectory, path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      if (directory.exists) directory.delete();
    },
  };
}
