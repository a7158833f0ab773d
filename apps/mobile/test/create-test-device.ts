import { createBlobFileStore } from './fakes/blob-file-store';
import { createFakeHardware } from './fakes/fake-hardware';
import { createHardwareServices } from './fakes/fake-services';
import { createMemorySecureStore, createMemorySqlite } from './fakes/memory-storage';

const CAMERA_PHOTO_URI = 'file:///camera/photo.jpg';

/** Creates fake DeviceServices for Node. The clock starts at `now`, by default Monday 11 January 2027, 08:10 in Jakarta. */
export function createTestDevice({
  fetch = () => Promise.reject(new TypeError('createTestDevice received no fetch')),
  now = '2027-01-11T08:10:00+07:00',
  languageCodes = ['en'],
  createJpeg = async () => new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
  conditions = {},
} = {}) {
  const hardware = createFakeHardware({ clockOffsetMs: Date.parse(now) - Date.now(), ...conditions });
  const createPhotoBlob = async () => new Blob([await createJpeg()], { type: 'image/jpeg' });
  const uriCodec = { readUri: createPhotoBlob, createUri: () => `file:///${crypto.randomUUID()}` };
  const files = { documents: new Map(), cache: new Map() };
  const dialogs = {
    /** Every confirmation that the app has shown. */
    confirmations: [],
    /** The user's answer to the next confirmations. */
    isConfirming: true,
    async requestConfirmation(confirmation) {
      dialogs.confirmations.push(confirmation);
      return dialogs.isConfirming;
    },
  };

  return {
    ...createHardwareServices(hardware, {
      fetch,
      languageCodes,
      createPhotoUri: async () => CAMERA_PHOTO_URI,
    }),
    secureStore: createMemorySecureStore(),
    sqlite: createMemorySqlite(),
    documentFiles: createBlobFileStore(files.documents, uriCodec),
    cacheFiles: createBlobFileStore(files.cache, uriCodec),
    filePicker: {
      pickPhoto: async () => ({ name: 'photo.jpg', uri: CAMERA_PHOTO_URI, blob: await createPhotoBlob() }),
      pickDocument: async () => hardware.nextDocument,
    },
    dialogs,
    DateTimePicker: () => null,
    PointPickerMap: null,

    hardware,
    listFilePaths: () => [...files.documents.keys(), ...files.cache.keys()],
    setConditions: (changes) => hardware.conditions.setState(changes),
    setTime: (instant) => hardware.conditions.setState({ clockOffsetMs: Date.parse(instant) - Date.now() }),
    returnToForeground: () =>
      hardware.conditions.setState(({ foregroundCount }) => ({ foregroundCount: foregroundCount + 1 })),
  };
}
