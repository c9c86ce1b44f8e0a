import {
  createTaps,
  type Destination,
  type Notifier,
  type NotifyPermission,
} from '@app/device/Notifier';

const { serviceWorker }: Partial<Navigator> = navigator;
const taps = createTaps();
const shownByPage = new Map<string, Notification>();

serviceWorker?.addEventListener(
  'message',
  ({ data }: MessageEvent<{ tapped?: Destination }>) =>
    data.tapped && taps.report(data.tapped),
);

async function permission(): Promise<NotifyPermission> {
  if (!serviceWorker || !('Notification' in window)) return 'unavailable';
  const answer = Notification.permission;
  return answer === 'default' ? 'unasked' : answer;
}

export const notifier: Notifier = {
  worksWhenClosed: false,
  permission,
  ask: () => Notification.requestPermission().then(permission),
  onTap: taps.onTap,

  async show({ tag, title, body, at, destination }) {
    const options = {
      tag,
      body,
      timestamp: at,
      renotify: true,
      icon: '/icon-192.png',
      data: destination,
    };
    // A phone's browser shows only the worker's, and only those outlive their tab.
    const registration = await serviceWorker?.getRegistration();
    if (registration?.active) {
      return registration.showNotification(title, options);
    }
    const shown = new Notification(title, options);
    shownByPage.set(tag, shown);
    shown.onclick = () => {
      window.focus();
      shown.close();
      taps.report(destination);
    };
  },

  async dismiss(tag) {
    if ((await permission()) !== 'granted') return;
    const registration = await serviceWorker?.getRegistration();
    const shownByWorker = (await registration?.getNotifications()) ?? [];
    for (const shown of [...shownByWorker, ...shownByPage.values()]) {
      if (tag && shown.tag !== tag) continue;
      shown.close();
      shownByPage.delete(shown.tag);
    }
  },
};
