// What stands in for native code under the phone entry. First, the libraries' own mocks.
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

// These publish none, so each gets the least that lets a screen open.
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: {},
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, {
    clearMemoryCache() {},
    clearDiskCache() {},
  }),
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler() {},
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  registerHeadlessTask() {},
  async configure() {},
  async scheduleTask() {},
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger() {} }));
jest.mock('react-native-orientation-locker', () => ({
  getDeviceOrientation() {},
  addDeviceOrientationListener() {},
  removeDeviceOrientationListener() {},
}));
jest.mock('react-native-sensitive-info', () => {
  const keychain = new Map();
  return {
    getItem: async key => keychain.get(key),
    setItem: async (key, value) => keychain.set(key, { value }),
    deleteItem: async key => keychain.delete(key),
  };
});
jest.mock('react-native-video', () => () => null);
jest.mock('react-native-vision-camera', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  const device = { physicalDevices: [], minZoom: 0.5, maxZoom: 8 };
  return {
    Camera({ onStarted }) {
      const start = useEffectEvent(onStarted);
      useEffect(() => void start(), []);
    },
    CommonResolutions: {},
    VisionCamera: { async createDeviceFactory() {} },
    getCameraDevice: () => device,
    getDefaultCameraDevice: async () => device,
    usePhotoOutput: () => ({}),
    useVideoOutput: () => ({}),
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

// No screen calls these until something is tapped.
for (const library of [
  '@react-native-camera-roll/camera-roll',
  '@react-native-documents/picker',
  '@react-native-firebase/crashlytics',
  '@react-native-ml-kit/text-recognition',
  '@sayem314/react-native-keep-awake',
  'expo',
  'react-native-compressor',
  'react-native-create-thumbnail',
  'react-native-image-picker',
  'react-native-nitro-image',
  'react-native-nitro-sound',
  'react-native-share',
]) {
  jest.doMock(library, () => ({}));
}
