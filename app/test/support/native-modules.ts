// Only what needs a phone is replaced, by each library's own stand-in where it has one.
import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('../../app.json', () => ({
  ...jest.requireActual<object>('../../app.json'),
  serverUrl: process.env.TEST_SERVER_URL,
}));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

jest.mock('react-native-keychain', () => {
  const entries = new Map<string, { password: string }>();
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(({ service }) => Promise.resolve(entries.get(service) ?? false)),
    setGenericPassword: (_name: string, password: string, { service }) =>
      Promise.resolve(entries.set(service, { password })),
    resetGenericPassword: ({ service }) => Promise.resolve(entries.delete(service)),
  };
});

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  cleanSingle: (path: string) =>
    jest.requireActual<{ rm: (path: string) => unknown }>('node:fs/promises').rm(path),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual<object>('../../../node_modules/@react-native-documents/picker/src/errors'),
  ...jest.requireActual<object>('../../../node_modules/@react-native-documents/picker/src/fileTypes'),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  ...jest.requireActual<object>('../../../node_modules/@react-native-documents/viewer/src/errors'),
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-camera-kit', () => jest.requireActual('./camera'));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual<{ fileSystem: object }>('./documents').fileSystem,
);

const mockPush = () => jest.requireActual<Record<string, object>>('./push');
jest.mock('@react-native-firebase/app', () => mockPush().firebaseApp);
jest.mock('@react-native-firebase/messaging', () => mockPush().firebaseMessaging);
jest.mock('react-native-notify-kit', () => mockPush().notifyKit);
