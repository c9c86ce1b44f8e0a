import { configure } from '@testing-library/react-native';

// The library's own stand-in for its native view, which reports no insets under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A screen is compiled the first time that it is opened.
configure({ asyncUtilTimeout: 30_000 });

// The preset's asks Jest for the time, which fails the run if a frame outlives the last test.
globalThis.requestAnimationFrame = draw => setTimeout(() => draw(Date.now()));
