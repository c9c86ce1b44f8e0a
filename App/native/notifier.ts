import { Linking, Platform } from 'react-native';

import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';

import { parseStored } from '@app/data/stored';
import {
  createTaps,
  type Destination,
  type Notifier,
  type NotifyPermission,
} from '@app/device/Notifier';

const isAndroid = Platform.OS === 'android';
const taps = createTaps();
let hasAsked = false;
let lastTap: string | undefined;

function permissionOf({
  authorizationStatus: status,
}: NotificationSettings): NotifyPermission {
  if (status >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android says "denied" before its question has been put, too.
  const isRefused = isAndroid
    ? hasAsked
    : status === AuthorizationStatus.DENIED;
  return isRefused ? 'denied' : 'unasked';
}

/** On Android, notifee reads each text as HTML. */
const plain = (text: string) =>
  isAndroid ? text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`) : text;

function reportTap({ id, data }: Notification = {}) {
  const destination = parseStored<Destination>(String(data?.destination));
  // The tap that starts the app comes both as an event and as the initial notification.
  const tap = `${id} ${String(data?.at)}`;
  if (destination && tap !== lastTap) taps.report(destination);
  lastTap = tap;
}

async function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

export const listenInBackground = () => notifee.onBackgroundEvent(hear);

export const notifier: Notifier = {
  worksWhenClosed: true,
  permission: () => notifee.getNotificationSettings().then(permissionOf),

  ask() {
    hasAsked = true;
    return notifee.requestPermission().then(permissionOf);
  },

  openSettings: () =>
    isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),

  async show({ tag, title, body, at, channel, destination }) {
    await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const text = plain(body);
    await notifee.displayNotification({
      id: tag,
      title: plain(title),
      body: text,
      data: { destination: JSON.stringify(destination), at: String(at) },
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        color: '#E8620C',
        timestamp: at,
        showTimestamp: true,
        pressAction: { id: 'default' },
        ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
      },
      ios: { sound: 'default', threadId: channel.id },
    });
  },

  dismiss: tag =>
    tag ? notifee.cancelNotification(tag) : notifee.cancelAllNotifications(),

  onTap(listener) {
    const stopListening = taps.onTap(listener);
    const stopHearing = notifee.onForegroundEvent(hear);
    void notifee
      .getInitialNotification()
      .then(initial => initial && reportTap(initial.notification));
    return () => {
      stopHearing();
      stopListening();
    };
  },
};
