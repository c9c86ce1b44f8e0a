import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import BackgroundFetch from 'react-native-background-fetch';

import { parseStored } from '@app/data/stored';
import type { Widget, WidgetSnapshot } from '@app/device/Widget';
import { dark, light } from '@app/palette';

import TodayWidget from './TodayWidget';

/** The receiver's class. */
const widgetName = 'TodayWidget';
const SNAPSHOT = 'snapshot';
const disk = createAsyncStorage('unbolt-widget');

const readSnapshot = async (): Promise<WidgetSnapshot> =>
  parseStored(await disk.getItem(SNAPSHOT)) ?? { title: 'Unbolt', hint: '' };

async function picture() {
  const { day, ...words } = await readSnapshot();
  const shown = day && Date.now() < day.endsAt ? { ...words, day } : words;
  return {
    light: <TodayWidget {...shown} palette={light} />,
    dark: <TodayWidget {...shown} palette={dark} />,
  };
}

export async function redraw(): Promise<void> {
  const drawn = await picture();
  await requestWidgetUpdate({ widgetName, renderWidget: () => drawn });
}

export const registerWidget = () =>
  registerWidgetTaskHandler(async ({ renderWidget }) =>
    renderWidget(await picture()),
  );

export const androidWidget: Widget = {
  async show(snapshot) {
    const before = await readSnapshot();
    await disk.setItem(SNAPSHOT, JSON.stringify(snapshot));
    await redraw();
    const endsAt = snapshot.day?.endsAt;
    if (!endsAt || endsAt === before.day?.endsAt) return;
    // Unlike WidgetKit, Android keeps a picture until it is given another.
    await BackgroundFetch.scheduleTask({
      taskId: 'com.transistorsoft.dayEnd',
      delay: Math.max(endsAt - Date.now(), 0),
      stopOnTerminate: false,
      enableHeadless: true,
    });
  },
};
