import { expect, test } from 'vitest';

import { Sightings } from './Sightings';

function scansIn(frames, msPerFrame = 100) {
  const sightings = new Sightings();
  return frames.flatMap((codes, index) =>
    sightings.see(codes, index * msPerFrame),
  );
}

const nothing = count => Array(count).fill([]);

test('a tag is one scan through repeats, a twin QR code and a moment of blur', () => {
  const frames = [['A100', 'A100'], ...nothing(10), ['A100\n', 'A101']];
  expect(scansIn(frames)).toEqual(['A100', 'A101']);
});

test('a tag that has been out of view is scanned again', () => {
  expect(scansIn([['A100'], ...nothing(16), ['A100']])).toHaveLength(2);
});

test('slow frames or a paused camera do not make a second scan', () => {
  expect(scansIn([['A100'], ['A100'], [], ['A100']], 60_000)).toEqual(['A100']);
});
