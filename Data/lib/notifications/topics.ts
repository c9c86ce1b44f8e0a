import { can, type Right, type Standing } from '../rights';

const topicRights = {
  chats: 'chats.work',
  deals: 'chats.work',
  customers: 'customers.work',
  tasks: 'tasks.work',
  marks: 'time.own',
  reviews: 'time.manage',
} satisfies Record<string, Right>;

/** What a user switches on and off. */
export type Topic = keyof typeof topicRights;
export const topics = Object.keys(topicRights) as Topic[];

/** Each sale writes three lines to the deals group, so those are for whoever asks. */
export const defaultTopics = topics.filter(topic => topic !== 'deals');

export const topicsOpenTo = (standing: Standing) =>
  topics.filter(topic => can(standing, topicRights[topic]));
