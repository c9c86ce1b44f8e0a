import { expect, test, vi } from 'vitest';

import { keepMemoryLow } from './keepMemoryLow';

vi.mock('node:v8');
vi.mock('detect-libc', () => ({ GLIBC: 'glibc', familySync: () => 'glibc' }));
vi.mock('koffi', () => {
  throw new Error('Cannot find the native Koffi module');
});

test('a server whose koffi has no binary starts, and says what to set instead', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await keepMemoryLow();
  expect(warn).toHaveBeenCalledWith(
    expect.stringContaining('MALLOC_ARENA_MAX=1'),
  );
});
