import { expect, test, vi } from 'vitest';

import { StepWriter } from './StepWriter';

test('scans that wait for a slow disk share a write, and never pass an undo', async () => {
  const written = [];
  const writer = new StepWriter(() => ({
    submit(name, { scans }, onQueued) {
      written.push(scans?.map(({ code }) => code).join() ?? name);
      setTimeout(onQueued);
      // The server never answers.
      return new Promise(() => {});
    },
  }));
  const scan = code => ({ name: 'addScans', input: { scans: [{ code }] } });
  const undo = { name: 'undoScan', input: { code: 'A' } };

  for (const step of [scan('A'), scan('B'), undo, scan('A'), scan('C')]) {
    void writer.write(step);
  }
  await vi.waitFor(() => expect(written).toHaveLength(3), 10_000);
  void writer.write(scan('D'));

  await vi.waitFor(
    () => expect(written).toEqual(['A,B', 'undoScan', 'A,C', 'D']),
    10_000,
  );
});
