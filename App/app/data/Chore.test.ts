import { afterEach, expect, test, vi } from 'vitest';

import { Chore } from './Chore';
import { RequestError } from './Failure';

afterEach(() => vi.useRealTimers());

test('a paced chore that keeps failing is not hurried by being asked', async () => {
  vi.useFakeTimers();
  const task = vi.fn().mockRejectedValue(new RequestError({ code: 'offline' }));
  const chore = new Chore(task, 'paced');

  for (let tick = 0; tick < 100; tick++) {
    chore.run();
    await vi.advanceTimersByTimeAsync(100);
  }
  chore.stop();

  expect(task.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(task.mock.calls.length).toBeLessThanOrEqual(10);
});
