import { describe, expect, test } from 'vitest';

import { attachmentTypes } from '@unbolt/data/attachments/schema';
import {
  cashDirections,
  cashMethods,
  cashSources,
} from '@unbolt/data/cash/schema';
import { channelKinds } from '@unbolt/data/channels/schema';
import { customerChatKinds, messageLabels } from '@unbolt/data/chats/schema';
import { balanceSources } from '@unbolt/data/customers/schema';
import { dealStatuses, payMethods } from '@unbolt/data/deals/schema';
import { deliveryStatuses } from '@unbolt/data/deliveries/schema';
import { documentStatuses, documentTypes } from '@unbolt/data/documents/schema';
import { drives, gearboxes, steeringSides } from '@unbolt/data/donors/schema';
import { faultMessages } from '@unbolt/data/faults';
import { historyActions } from '@unbolt/data/history/schema';
import { importStatuses, importSubjects } from '@unbolt/data/imports/schema';
import {
  conditions,
  ends,
  itemStatuses,
  sides,
} from '@unbolt/data/items/schema';
import { problemTypes } from '@unbolt/data/problemTypes';
import { roles } from '@unbolt/data/rights';
import { matchReasons } from '@unbolt/data/search/schema';
import { taskStatuses } from '@unbolt/data/tasks/schema';

import { en as shopEn } from '../../web/shop/locales/en';
import { ru as shopRu } from '../../web/shop/locales/ru';
import { en } from './en';
import { ru } from './ru';

// A refusal's code, such as too_many, is no plural form.
const PLURAL = /(?<!^(?:faults|problems)\..*)_(zero|one|two|few|many|other)$/;

const entriesOf = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'object'
      ? entriesOf(value, `${prefix}${key}.`)
      : [[prefix + key, String(value)]],
  );

/** Each key's wordings by plural form. A key without plurals has the form "only". */
function phrasesOf(words) {
  const phrases = {};
  for (const [key, text] of entriesOf(words)) {
    (phrases[key.replace(PLURAL, '')] ??= {})[PLURAL.exec(key)?.[1] ?? 'only'] =
      text;
  }
  return phrases;
}

const keysWhere = (phrases, isFaulty) =>
  Object.keys(phrases).filter(key => isFaulty(phrases[key], key));

const placeholdersOf = (...texts) =>
  [...new Set(texts.join().match(/{{.*?}}/g))].sort().join();

describe.each([
  ['the app', phrasesOf(en), phrasesOf(ru)],
  ['the public pages', phrasesOf(shopEn), phrasesOf(shopRu)],
])('the words of %s', (_, english, russian) => {
  test('have the same keys in both languages', () => {
    expect(Object.keys(russian).sort()).toEqual(Object.keys(english).sort());
  });

  test('are never blank', () => {
    const hasBlank = forms => Object.values(forms).some(text => !text.trim());
    expect(keysWhere(english, hasBlank)).toEqual([]);
    expect(keysWhere(russian, hasBlank)).toEqual([]);
  });

  // In every form, since the Russian singular also serves 21 and 101.
  test('have all the English placeholders in Russian, and no others', () => {
    const differs = (forms, key) =>
      Object.values(forms).some(
        text =>
          placeholdersOf(text) !==
          placeholdersOf(...Object.values(english[key])),
      );
    expect(keysWhere(russian, differs)).toEqual([]);
  });
});

// The compiler checks each key that a screen builds. These values also arrive from the server.
const coded = {
  'attachments.types': attachmentTypes,
  'auth.roles': roles,
  'cash.directions': cashDirections,
  'cash.methods': cashMethods,
  'cash.sources': cashSources.filter(source => source !== 'manual'),
  'channels.kinds': channelKinds,
  'customers.sources': balanceSources,
  'deals.payMethods': payMethods,
  'deals.status': dealStatuses,
  'deliveries.status': deliveryStatuses,
  'documents.status': documentStatuses,
  'documents.types': documentTypes.map(type => `${type}.name`),
  'donors.drive': drives,
  'donors.gearbox': gearboxes,
  'donors.steering': steeringSides,
  faults: Object.keys(faultMessages),
  'history.actions': historyActions,
  'imports.statuses': importStatuses,
  'imports.subjects': importSubjects,
  'inbox.kinds': customerChatKinds,
  'items.condition': conditions,
  'items.frontRear': ends,
  'items.side': sides,
  'items.status': itemStatuses,
  'messages.labels': messageLabels,
  problems: Object.keys(problemTypes),
  'search.reasons': matchReasons.filter(reason => reason !== 'filter'),
  'tasks.statuses': taskStatuses,
};

describe.each([
  ['en', phrasesOf(en)],
  ['ru', phrasesOf(ru)],
])('the language %s', (language, phrases) => {
  test('has every plural form of each counted phrase', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const isIncomplete = forms =>
      !['only', pluralCategories.toSorted().join()].includes(
        Object.keys(forms).sort().join(),
      );
    expect(keysWhere(phrases, isIncomplete)).toEqual([]);
  });

  test('has words for each refusal, status and kind', () => {
    const keys = Object.entries(coded).flatMap(([group, codes]) =>
      codes.map(code => `${group}.${code}`),
    );
    expect(keys.filter(key => !phrases[key])).toEqual([]);
  });
});
