import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

export function taskTests(server) {
  test('a task tells who assigned and who finished it, and is deleted by its author or a manager', async () => {
    const { owner, add } = await server.newCompany();
    const worker = await add('warehouse', { name: 'Viktor Kim' });
    const own = await worker.create('saveTask', { title: 'Sweep' });
    const assigneeId = own.authorId;
    expect(own).toMatchObject({ status: 'todo', assignedAt: null });

    const task = await owner.create('saveTask', { title: 'Count', assigneeId });
    const { id } = task;
    const assignment = {
      assignedById: task.authorId,
      assignedAt: task.createdAt,
    };
    expect(await worker.call('countOwnTasks')).toEqual({ count: 1 });
    expect(
      await worker.call('saveTask', { id, assigneeId, status: 'done' }),
    ).toMatchObject({
      ...assignment,
      finishedById: assigneeId,
      finishedByName: 'Viktor Kim',
    });
    expect(await worker.call('countOwnTasks')).toEqual({ count: 0 });
    expect(
      await owner.call('saveTask', { id, status: 'doing', assigneeId: null }),
    ).toMatchObject({
      finishedAt: null,
      finishedById: null,
      assignedById: null,
    });
    const stranger = await owner.attempt('saveTask', {
      id,
      assigneeId: newId(),
    });
    expect(stranger.status).toBe(404);

    expect((await worker.attempt('deleteTask', { id })).body.code).toBe(
      'task_not_yours',
    );
    const { cursor } = await worker.changesAfter();
    await owner.call('deleteTask', { id: own.id });
    expect((await worker.changesAfter(cursor)).changes).toMatchObject([
      { event: 'task.removed', id: own.id },
    ]);
    expect(await worker.all('listTasks')).toMatchObject([{ id }]);
  });

  test("columns are paged in order, and overdue goes by the company's day", async () => {
    const { owner } = await server.newCompany({ timeZone: 'Asia/Vladivostok' });
    const dues = {
      none: null,
      later: '2027-03-09',
      first: '2027-03-01',
      second: '2027-03-02',
    };
    const tasks = {};
    for (const [title, due] of Object.entries(dues)) {
      tasks[title] = await owner.create('saveTask', { title, due });
    }
    const titles = async filter =>
      (await owner.all('listTasks', { ...filter, limit: 1 })).map(
        task => task.title,
      );
    expect(await titles({ status: 'todo' })).toEqual([
      'first',
      'second',
      'later',
      'none',
    ]);

    server.clock.set('2027-03-02T23:50+10:00');
    expect(await titles({ overdue: true })).toEqual(['first']);
    server.clock.set('2027-03-03T00:10+10:00');
    expect(await titles({ overdue: true })).toEqual(['first', 'second']);

    for (const { id } of [tasks.later, tasks.first, tasks.none]) {
      server.clock.advance(1000);
      await owner.call('saveTask', { id, status: 'done' });
    }
    expect(await titles({ status: 'done' })).toEqual([
      'none',
      'first',
      'later',
    ]);
    expect(await owner.call('countTasks', { overdue: true })).toEqual({
      todo: 1,
      doing: 0,
    });
  });
}
