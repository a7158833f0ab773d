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

export async function deleteTemporaryFiles(): Promise<void> {
  ensureTemporaryDirectory().delete();
}
