import { setImmediate as settled } from 'node:timers/promises';

import { createSound } from 'react-native-nitro-sound';

import { expect, test, vi } from 'vitest';

import { sound } from '../../App/native/sound';

vi.mock('react-native-nitro-sound', () => ({ createSound: vi.fn() }));
vi.mock('../../App/native/SeekBar', () => ({ default: () => null }));

function play() {
  const orders = [];
  const start = {};
  const player = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...values) => {
          if (name === 'startPlayer') {
            return new Promise((succeed, fail) =>
              Object.assign(start, { succeed, fail }),
            );
          }
          if (name.endsWith('Player')) orders.push([name, ...values]);
        },
    },
  );
  createSound.mockImplementation(() => player);
  const heard = { onPlaying: vi.fn(), onFailure: vi.fn() };
  const playback = sound.play({
    url: 'call.wav',
    fromS: 12,
    speed: 1,
    ...heard,
  });
  return { playback, orders, start, heard };
}

test('orders wait until the player has started, and are in milliseconds', async () => {
  const { playback, orders, start, heard } = play();
  playback.seek(30);
  playback.pause();
  await settled();
  expect(orders).toEqual([]);

  start.succeed();
  await settled();
  expect(orders).toEqual([
    ['seekToPlayer', 12_000],
    ['seekToPlayer', 30_000],
    ['pausePlayer'],
  ]);
  expect(heard.onPlaying.mock.calls).toEqual([[true], [false]]);
});

test('a recording that is left while it loads is stopped once it starts', async () => {
  const { playback, orders, start, heard } = play();
  await settled();
  playback.close();
  start.succeed();
  await settled();
  expect(orders).toEqual([['stopPlayer']]);
  expect(heard.onPlaying).not.toHaveBeenCalled();
});

test('a failed start is reported', async () => {
  const { start, heard } = play();
  await settled();
  start.fail(new Error('MediaPlayer error'));
  await settled();
  expect(heard.onFailure).toHaveBeenCalledOnce();
});
