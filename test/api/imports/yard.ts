import { expect } from 'vitest';

import { preview, start } from '../../support/imports';
import { newYard } from '../../support/newYard';

export const csv = (...lines) => lines.join('\n');

export const causes = ({ notes }) =>
  notes.map(({ row, column, cause }) => [row, column, cause]);

export async function importingYard(server) {
  const yard = await newYard(server);
  const { owner } = yard;
  const stock = () => owner.all('listItems', { sort: 'article', limit: 500 });
  return {
    ...yard,
    stock,
    card: async article =>
      (await stock()).find(item => item.article === article),
    /** Every import must do just what its preview said. */
    async bring(file) {
      const checked = await preview(owner, file);
      expect(checked.failure).toBeNull();
      const done = await start(owner, checked);
      expect([done.status, done.tally]).toEqual(['done', checked.tally]);
      return done;
    },
    /** What has changed since it was last asked, apart from imports. */
    changes: (() => {
      let cursor;
      return async () => {
        const feed = await owner.changesAfter(cursor);
        cursor = feed.cursor;
        return feed.changes.filter(({ kind }) => kind !== 'import');
      };
    })(),
  };
}
