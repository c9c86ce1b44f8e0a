import { expect, test, vi } from 'vitest';

import { findItemIds } from '../items/queries';
import { exportFiles } from './files';

vi.mock('../items/queries', () => ({ findItemIds: vi.fn() }));

test('a list that is longer than a sheet is refused, not cut short', async () => {
  findItemIds.mockResolvedValue(Array(1_048_576));
  const file = exportFiles.exportXlsx(
    { member: { timeZone: 'UTC' }, now: new Date() },
    { mode: 'advanced', language: 'en' },
  );
  await expect(file).rejects.toMatchObject({
    document: { code: 'too_many_rows', params: { limit: 1_048_575 } },
  });
});
