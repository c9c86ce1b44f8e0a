import { Modal } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import BackgroundFetch from 'react-native-background-fetch';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { newId } from '@unbolt/data/records/record';

import { runInBackground } from '@app/runInBackground';

import { androidWidget, redraw } from '../../App/native/androidWidget';
import { findButton, findHeading, newYard, openTab, tap } from './startApp';

jest.mock('react-native-android-widget', () => ({
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({ scheduleTask: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest
    .requireActual('../support/memoryStorage')
    .memoryStorage().open,
}));

const SIGNED_OUT = { title: 'Unbolt', hint: 'Sign in to see today’s figures' };

async function phoneWithWidget() {
  const yard = newYard();
  const widget = { show: jest.fn(async () => {}) };
  const snapshot = () => widget.show.mock.lastCall[0];
  await yard.signIn(undefined, { widget });
  await findHeading('Home');
  await waitFor(() => expect(snapshot().day).toBeDefined());
  return { ...yard, phone: { ...yard.phone, widget }, snapshot };
}

test('the widget has the day’s figures until the company’s midnight, and none after sign-out', async () => {
  const { snapshot } = await phoneWithWidget();
  const endsAt = Date.parse('2027-01-02T00:00+10:00');
  const taken = snapshot();
  expect(taken).toEqual({
    title: 'North Yard',
    hint: 'Open Unbolt to see today’s figures',
    day: {
      revenue: { label: 'Revenue today', value: '48500\u00a0₽' },
      deals: { label: 'Deals', value: '7' },
      newItems: { label: 'New items', value: '34' },
      takenAt: expect.stringMatching(/^As of \d\d:\d\d$/),
      endsAt,
    },
  });

  await openTab('More');
  await tap('Settings');
  fireEvent.press(await findButton('Sign out'));
  await findButton('Cancel');
  await tap('Sign out');
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  await waitFor(() => expect(snapshot()).toEqual(SIGNED_OUT));

  const drawnDay = () =>
    requestWidgetUpdate.mock.lastCall[0].renderWidget().dark.props.day;
  const now = jest.spyOn(Date, 'now').mockReturnValue(endsAt - 5);
  await androidWidget.show(taken);
  const beforeMidnight = drawnDay();
  now.mockReturnValue(endsAt);
  await redraw();
  now.mockRestore();
  expect([beforeMidnight, drawnDay()]).toEqual([taken.day, undefined]);
  expect(BackgroundFetch.scheduleTask.mock.calls).toMatchObject([
    [{ delay: 5 }],
  ]);
});

test('background runs share the refresh token, tell each thing once, sum up a backlog, and clear all when the session ends', async () => {
  const { phone, server, network, snapshot } = await phoneWithWidget();
  const { notifier, storage } = phone;
  screen.unmount();
  notifier.permission.mockResolvedValue('granted');
  const told = () => notifier.show.mock.calls.map(([{ title }]) => title);
  const giveTasks = length =>
    server.reply('getNotifications', {
      notifications: Array.from({ length }, () => ({
        type: 'task_given',
        topic: 'tasks',
        subjectId: newId(),
        at: new Date().toISOString(),
        task: { title: 'Sweep', assignedByName: 'Maria' },
      })),
      omitted: 0,
      nextCursor: `1-${Date.now()}`,
    });

  giveTasks(1);
  const today = { day: '2027-01-01', revenue: 0, deals: 8, newItems: 0 };
  server.reply('getToday', today);
  await Promise.all([runInBackground(phone), runInBackground(phone)]);
  giveTasks(5);
  await runInBackground(phone);
  expect(told()).toEqual(['New task from Maria', '5 new notifications']);

  network.isOffline = true;
  await runInBackground(phone);
  expect(snapshot().day.deals.value).toBe('8');

  network.isOffline = false;
  notifier.dismiss.mockClear();
  await storage.keychain.write('refresh-token', 'revoked');
  await runInBackground(phone);
  expect(snapshot()).toEqual(SIGNED_OUT);
  expect(notifier.dismiss.mock.calls).toEqual([[]]);
});
