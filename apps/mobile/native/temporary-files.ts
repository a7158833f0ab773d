import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Holds every temporary copy of a user's content, so that sign-out can delete them all. */
export function ensureTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'temporary');
  directory.create({ idempotent: true });
  return directory;
}

export async function moveToTemporaryDirectory(uri: string): Promise<File> {
  const source = new File(uri);
  const destination = new File(ensureTemporaryDirectory(), source.name);
  await source.move(destination, { overwrite: true });
  return destination;
}

/** The `name` of a content URI is an id such as "msf:1042". Only a copy into a directory gets the display name. */
export async function copyToTemporaryDirectory(source: File): Promise<File> {
  const directory = new Directory(ensureTemporaryDirectory(), randomUUID());
  directory.create();
  await source.copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`source must be a file, received ${source.uri}`);
  return copy;
}

export async function deleteTemporaryFiles(): Promise<void> {
  ensureTemporaryDirectory().delete();
}
