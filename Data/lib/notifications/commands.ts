import { newId } from '../records/record';
import type { CommandsFor } from '../route';
import type { notificationRoutes } from './routes';
import { defaultTopics, type Topic, topics } from './topics';

export const notificationCommands: CommandsFor<typeof notificationRoutes> = {
  async switchNotifications(work, { topic, isOn }) {
    const { userId } = work.actor;
    const [kept] = await work.findAll('notificationSetting', { userId });
    const before: Topic[] = kept?.topics ?? defaultTopics;
    const switches = {
      topics: topics.filter(each =>
        each === topic ? isOn : before.includes(each),
      ),
    };
    return kept
      ? work.update('notificationSetting', kept, switches)
      : work.create('notificationSetting', {
          id: newId(),
          userId,
          ...switches,
        });
  },
};
