export type Unsubscribe = () => void;

export type ThemePreference = 'system' | 'light' | 'dark';

export interface SystemService {
  createUuid(): string;
  /** The phone's languages as ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Applies the app's theme to system views such as dialogs, pickers and the keyboard. */
  applyTheme(theme: ThemePreference): void;
  hideSplashScreen(): void;
  /** Deletes the copies that the camera, the pickers and the share sheet leave outside the user's directories. */
  deleteTemporaryFiles(): Promise<void>;
  openAppSettings(): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}

export interface NetworkService {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Calls `listener` with the current state, and again on each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}
