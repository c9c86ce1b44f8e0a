import { once } from 'node:events';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { newId } from '@unbolt/data/records/record';
import { addJob } from '@unbolt/server/jobs/addJob';
import { TryLater } from '@unbolt/server/jobs/Job';
import { JobRunner } from '@unbolt/server/jobs/JobRunner';

import { eventually } from '../../support/liveSocket';

export function jobTests({ database }) {
  const add = (name, id = newId()) =>
    addJob(name, newId(), id).execute(database.sql);
  const jobOf = run => ({
    atOnce: 2,
    run: vi.fn(run),
    findDue: async () => [],
  });
  const endless = () => jobOf((_, __, stopping) => once(stopping, 'abort'));
  const hasRun = (job, times) =>
    eventually(() => expect(job.run).toHaveBeenCalledTimes(times));

  function startRunner(jobs) {
    const log = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
    const runner = new JobRunner({ database, log }, jobs);
    runner.start();
    onTestFinished(() => runner.stop());
    return { log, stop: () => runner.stop() };
  }

  test('slow jobs of one kind leave room for another kind', async () => {
    const [slow, quick] = [endless(), jobOf(async () => {})];
    for (let count = 0; count < 10; count++) await add('slow');
    startRunner({ slow, quick });
    await hasRun(slow, 2);
    await add('quick');
    await hasRun(quick, 1);
    expect(slow.run).toHaveBeenCalledTimes(2);
  });

  test('a stopping server hands its job to another', async () => {
    const [first, second] = [endless(), endless()];
    await add('handed');
    const { stop } = startRunner({ handed: first });
    await hasRun(first, 1);
    startRunner({ handed: second });
    await stop();
    await hasRun(second, 1);
  });

  test('no two servers run a job for one subject at once', async () => {
    const [first, second, busyId, freeId] = [
      endless(),
      endless(),
      newId(),
      newId(),
    ];
    await add('alone', busyId);
    startRunner({ alone: { ...first, atOnce: 1 } });
    await hasRun(first, 1);
    await add('alone', busyId);
    await add('alone', freeId);
    startRunner({ alone: { ...second, atOnce: 1 } });
    await hasRun(second, 1);
    expect(second.run.mock.calls[0][1].id).toBe(freeId);
  });

  test('a provider that is away is not logged as a fault', async () => {
    await add('away');
    const { log } = startRunner({
      away: jobOf(() => Promise.reject(new TryLater('It is away.'))),
    });
    await eventually(() => expect(log.info).toHaveBeenCalled());
    expect([log.warn.mock.calls, log.error.mock.calls]).toEqual([[], []]);
  });

  test('a job whose lock is lost stops, and later goes on', async () => {
    const cut = endless();
    await add('cut');
    startRunner({ cut });
    await hasRun(cut, 1);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'unbolt-job-locks'`.execute(
      database.sql,
    );
    await hasRun(cut, 2);
    expect(cut.run.mock.calls.map(call => call[2].aborted)).toEqual([
      true,
      false,
    ]);
  });
}
