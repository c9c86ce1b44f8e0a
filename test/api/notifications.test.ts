import { afterAll, expect, test } from 'vitest';

import { receiveMessage } from '@unbolt/data/channels/receive';
import { dealsGroupId } from '@unbolt/data/chats/dealsGroup';
import { DAY_MS } from '@unbolt/data/days';
import { WritePath } from '@unbolt/server/write/WritePath';

import { addColleague, newGroup, say } from '../support/chats';
import { startRealServer } from '../support/realServer';
import { AT_YARD, placedYard, TWO_KM_OFF } from '../support/shifts';

const server = await startRealServer();
afterAll(server.stop);

const yard = await placedYard(server);
const people = {
  maria: await addColleague(yard, 'manager'),
  anna: await addColleague(yard, 'sales'),
  viktor: await addColleague(yard, 'warehouse'),
};
const { maria, anna, viktor } = people;
const cursors = {};

const inWords = ({ type, topic, message, task, mark }) =>
  message
    ? `${topic}: ${message.dealStep?.status ?? message.text}`
    : `${type}: ${task?.title ?? `${mark.type} ${mark.state}`}`;

/** What each person who has news is told, a while later. */
async function told() {
  server.clock.advance(61_000);
  const news = {};
  for (const [name, person] of Object.entries(people)) {
    const { notifications, nextCursor } = await person.call(
      'getNotifications',
      { cursor: cursors[name] },
    );
    cursors[name] = nextCursor;
    if (notifications.length > 0) news[name] = notifications.map(inWords);
  }
  return news;
}

test('a chat tells its other members of its latest message, unless they muted or read it', async () => {
  const group = await newGroup(anna, 'Packing', viktor);
  const chatId = group.id;
  await say(anna, group, 'Before the first visit');
  expect(await told()).toEqual({});

  await say(anna, group, 'One');
  const { id } = await say(anna, group, 'Two');
  expect(await told()).toEqual({ viktor: ['chats: Two'] });
  await anna.call('labelMessage', { id, label: 'found' });
  expect(await told()).toEqual({});

  const labelled = await say(anna, group, 'Labelled at once');
  await anna.call('labelMessage', { id: labelled.id, label: 'found' });
  expect(await told()).toEqual({ viktor: ['chats: Labelled at once'] });

  const read = await say(anna, group, 'Read at the desk');
  await viktor.call('markChatRead', { chatId, messageId: read.id });
  expect(await told()).toEqual({});

  await viktor.call('muteChat', { chatId, muted: true });
  await say(viktor, group, 'Busy');
  await say(anna, group, 'Muted');
  expect(await told()).toEqual({ anna: ['chats: Busy'] });
});

test('deal steps are for those who switch them on, and hide no message behind them', async () => {
  await viktor.call('switchNotifications', { topic: 'deals', isOn: true });
  await maria.call('switchNotifications', { topic: 'chats', isOn: false });
  await say(yard.owner, { id: dealsGroupId(yard.id) }, 'Urgent');
  await yard.sell(await yard.addItem({ price: 100 }));
  expect(await told()).toEqual({
    anna: ['chats: Urgent'],
    viktor: ['deals: issued'],
  });
  expect(await maria.call('getNotificationSwitches')).toEqual({
    topics: ['customers', 'tasks', 'marks', 'reviews'],
  });
});

test('a customer is heard by those who may answer, and the answer by nobody', async () => {
  const { chat } = await new WritePath(
    server.database,
    server.clock,
  ).transactFor(yard.id, work =>
    receiveMessage(
      work,
      { kind: 'mail', channelId: null, externalId: 'a', contact: {} },
      { externalId: 'b', text: 'Any doors?' },
    ),
  );
  const news = ['customers: Any doors?'];
  expect(await told()).toEqual({ maria: news, anna: news });
  await say(maria, chat, 'Two');
  expect(await told()).toEqual({});
});

test('a task tells its assignee once, and its giver when somebody else finishes it', async () => {
  const give = (giver, title, { userId }) =>
    giver.create('saveTask', { title, assigneeId: userId });
  const { id } = await give(maria, 'Sweep', viktor);
  const own = await give(anna, 'Call', anna);
  expect(await told()).toEqual({ viktor: ['task_given: Sweep'] });

  await maria.call('saveTask', { id, note: 'The shed too' });
  await anna.call('saveTask', { id: own.id, status: 'done' });
  expect(await told()).toEqual({});

  await viktor.call('saveTask', { id, status: 'done' });
  expect(await told()).toEqual({ maria: ['task_done: Sweep'] });
});

test('managers hear of marks to review, also when only time has passed, and workers of the verdict', async () => {
  const mark = (type, fix) => viktor.create('addTimeMark', { type, ...fix });
  await mark('in', AT_YARD);
  expect(await told()).toEqual({});
  const { id, version } = await mark('out', TWO_KM_OFF);
  expect(await told()).toEqual({ maria: ['mark_due: out accepted'] });
  await maria.call('rejectTimeMark', { id, version, reason: 'Left early' });
  expect(await told()).toEqual({ viktor: ['mark_reviewed: out rejected'] });

  await anna.create('addTimeMark', { type: 'in', ...AT_YARD });
  expect(await told()).toEqual({});
  server.clock.advance(2 * DAY_MS);
  expect(await told()).toEqual({ maria: ['mark_due: in pending'] });
  expect(await told()).toEqual({});
});
