import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttributes,
} from '@react-native-firebase/crashlytics';

import { beforeEach, expect, test, vi } from 'vitest';

import { failureOf, RequestError } from '@app/data/Failure';
import { sendFaultsTo } from '@app/data/faults';

import { startCrashReports } from '../../App/native/crashReports';
import { withoutData } from '../../App/native/withoutData';

vi.mock('@react-native-firebase/app', () => ({ getApps: vi.fn(() => [{}]) }));
vi.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: vi.fn(),
  recordError: vi.fn(),
  setAttributes: vi.fn(async () => null),
}));
vi.mock('react-native-device-info', () => ({
  getModel: () => 'TC26',
  getReadableVersion: () => '0.1.0.1',
}));

const SECRET = 'Petrov';
const crashed = vi.fn();
const hooks = {};
vi.stubGlobal('__DEV__', false);
vi.stubGlobal('ErrorUtils', {
  getGlobalHandler: () => crashed,
  setGlobalHandler: onCrash => Object.assign(hooks, { onCrash }),
});
vi.stubGlobal('HermesInternal', {
  enablePromiseRejectionTracker: options => Object.assign(hooks, options),
});
vi.spyOn(console, 'error').mockImplementation(() => {});
beforeEach(() => {
  vi.clearAllMocks();
});

const allOf = error =>
  JSON.stringify(error, ['name', ...Object.getOwnPropertyNames(error)]);

const fromHermes = message =>
  Object.assign(new TypeError(message), {
    stack: [
      `TypeError: ${message}`,
      '    at priceOf (address at index.android.bundle:1:5021)',
      '    at map (native)',
      '    at ?anon_0_ (address at /var/containers/9F/Unbolt.app/main.jsbundle:1:88)',
    ].join('\n'),
  });

test('a report has the kind of error and its place in the code', () => {
  expect(withoutData(fromHermes('no price')).stack.split('\n')).toEqual([
    'Error: TypeError',
    '    at priceOf (index.android.bundle:1:5021)',
    '    at ?anon_0_ (main.jsbundle:1:88)',
  ]);
});

test.each([
  ['a signed link', fromHermes(`No file at https://a.test/f?token=${SECRET}`)],
  ['a key', fromHermes(`Cannot read property '${SECRET}' of undefined`)],
  ['text like a frame', fromHermes(`\n    at ${SECRET} (main.jsbundle:1:2)`)],
  ['a cause', new Error('failed', { cause: SECRET })],
  ['a request', Object.assign(new Error(), { config: `Bearer ${SECRET}` })],
  ['a name', Object.assign(new Error(), { name: SECRET })],
  ['a thrown record', { name: SECRET, stack: SECRET }],
  ['thrown text', SECRET],
  ['nothing', undefined],
])('%s stays on the device, however the error arrives', (_, error) => {
  sendFaultsTo(startCrashReports());
  failureOf(error);
  hooks.onUnhandled(1, error);
  hooks.onCrash(error, true);

  const sent = [
    ...recordError.mock.calls.map(call => call[1]),
    ...crashed.mock.calls.map(call => call[0]),
  ];
  expect(sent).toHaveLength(3);
  expect(sent.map(allOf).join()).not.toContain(SECRET);
});

test('reports name the model and the version, and a lost signal makes none', () => {
  sendFaultsTo(startCrashReports());
  failureOf(new RequestError({ code: 'offline' }));
  expect(setAttributes.mock.calls[0][1]).toEqual({
    model: 'TC26',
    version: '0.1.0.1',
  });
  expect(recordError).not.toHaveBeenCalled();
});

test('without Firebase’s settings Crashlytics is never opened', () => {
  getApps.mockReturnValueOnce([]);
  expect(startCrashReports()).toBeUndefined();
  expect(getCrashlytics).not.toHaveBeenCalled();
});
