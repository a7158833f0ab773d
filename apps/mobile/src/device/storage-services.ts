export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SqliteConnection {
  /** Executes one statement and resolves to its result rows. */
  execute(sql: string, parameters: readonly unknown[]): Promise<unknown[]>;
  close(): void;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}

/** Paths are relative, because iOS changes the app's absolute directory with each update. */
export interface FileStore {
  /** Copies a temporary file of the camera or a picker to `path`. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null when the file does not exist. */
  findFile(path: string): Promise<DeviceFile | null>;
  /** Also resolves when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

export interface DeviceFile {
  name: string;
  /** For display in an image. */
  uri: string;
  /** For upload as a FormData part. */
  blob: Blob;
}
