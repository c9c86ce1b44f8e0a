import { format } from 'node:util';

import { Dimensions } from 'react-native';

import { configure } from '@testing-library/react-native';

// The library's own stand-in for its native view, which reports no insets under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's is a small tablet with its text at twice the size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// A screen is compiled the first time that it is opened.
configure({ asyncUtilTimeout: 30_000 });

// The preset's asks Jest for the time, which fails the run if a frame outlives the last test.
globalThis.requestAnimationFrame = draw => setTimeout(() => draw(Date.now()));

// The app saves and refreshes for a moment after it is closed, and Jest must not wait for that.
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...timer) => start(...timer).unref();
}

// React takes a stack trace for every element, and Jest has them 100 frames deep.
Error.stackTraceLimit = 10;

// The whole app runs here on real timers, so it also draws between a test's steps.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// An error in the console fails its test, unless the test has mocked the console itself.
const complaints = [];
console.error = (...words) => complaints.push(format(...words));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
