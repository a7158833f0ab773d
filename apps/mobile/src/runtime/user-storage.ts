import type { LocalDatabase } from '../database/local-schema';
import { readSetting, writeSetting, type LocalSetting } from '../database/local-settings';
import { openLocalDatabase } from '../database/open-local-database';
import type { DeviceServices } from '../device/device-services';
import type { FileStore } from '../device/storage-services';

const REPLICA_ID: LocalSetting<string | null> = { key: 'replicaId', defaultValue: null };

/** The database and directories of one user on this phone. */
export interface UserStorage {
  database: LocalDatabase;
  /** Identifies this database among the user's phones. */
  replicaId: string;
  documentFiles: FileStore;
  cacheFiles: FileStore;
}

function restrictToDirectory(files: FileStore, directory: string): FileStore {
  const resolvePath = (path: string): string => `${directory}/${path}`;
  return {
    copyFile: (sourceUri, path) => files.copyFile(sourceUri, resolvePath(path)),
    writeFile: (path, content) => files.writeFile(resolvePath(path), content),
    findFile: (path) => files.findFile(resolvePath(path)),
    deleteFile: (path) => files.deleteFile(resolvePath(path)),
    deleteDirectory: (path) => files.deleteDirectory(resolvePath(path)),
  };
}

export async function openUserStorage(device: DeviceServices, storageId: string): Promise<UserStorage> {
  const database = await openLocalDatabase(device.sqlite, `${storageId}.sqlite`);
  let replicaId = await readSetting(database, REPLICA_ID);
  if (!replicaId) {
    replicaId = device.system.createUuid();
    await writeSetting(database, REPLICA_ID, replicaId);
  }
  return {
    database,
    replicaId,
    documentFiles: restrictToDirectory(device.documentFiles, storageId),
    cacheFiles: restrictToDirectory(device.cacheFiles, storageId),
  };
}

export async function eraseUserStorage(device: DeviceServices, storageId: string): Promise<void> {
  await device.sqlite.deleteDatabase(`${storageId}.sqlite`);
  await device.documentFiles.deleteDirectory(storageId);
  await device.cacheFiles.deleteDirectory(storageId);
  await device.system.deleteTemporaryFiles();
}
