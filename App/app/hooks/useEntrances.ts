import type { Section, sectionGroups } from '@unbolt/data/rights';

import type { Entrance, Routes } from '@app/routes';

import { createRequiredContext } from './createRequiredContext';

export interface OpenEntrance extends Entrance {
  screen: keyof Routes;
  group?: (typeof sectionGroups)[Section];
  open(): void;
}

/** The sections that this member may enter, in the sidebar's order. */
export const [EntrancesContext, useEntrances] =
  createRequiredContext<OpenEntrance[]>('Entrances');

/** Every section that has a screen, whether or not the company has it turned on. */
export const [SectionTitlesContext, useSectionTitles] =
  createRequiredContext<Map<Section, Entrance['title']>>('SectionTitles');

/** Runs of neighbours that share a heading. */
export function inGroups(entrances: OpenEntrance[]) {
  const groups: { group: OpenEntrance['group']; members: OpenEntrance[] }[] =
    [];
  for (const entrance of entrances) {
    const last = groups.at(-1);
    if (last && last.group === entrance.group) last.members.push(entrance);
    else groups.push({ group: entrance.group, members: [entrance] });
  }
  return groups;
}
