import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { runInBackground } from '@app/runInBackground';

import { redraw, registerWidget } from './androidWidget';
import { listenInBackground } from './notifier';
import { phone } from './phone';

/** The least that either system allows. */
const INTERVAL_MINUTES = 15;

async function run(taskId: string): Promise<void> {
  try {
    // Blanks a day that has ended, with or without a signal.
    if (Platform.OS === 'android') await redraw();
    if (AppState.currentState !== 'active') await runInBackground(phone);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Android starts each of these with no screen, so they are registered outside React. */
export function registerBackgroundWork(): void {
  listenInBackground();
  registerWidget();
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : run(taskId),
  );
}

export function scheduleBackgroundWork(): void {
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    taskId => BackgroundFetch.finish(taskId),
    // It is refused where the user has turned Background App Refresh off.
  ).catch(() => {});
}
