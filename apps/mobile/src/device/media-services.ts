import type { DeviceFile } from './storage-services';

export type CameraResult =
  { status: 'captured'; uri: string } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface CameraService {
  hasPermission(): Promise<boolean>;
  /** Requests the permission, opens the camera and resizes the photo to the check-in's size and quality. */
  takePhoto(): Promise<CameraResult>;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickPhoto(): Promise<DeviceFile | null>;
  pickDocument(): Promise<DeviceFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}
