import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { articleOnTag } from '@unbolt/data/intakes/blankTag';

import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import { useReadOnce } from '@app/data/hooks/useReadOnce';
import { useDevice } from '@app/device/Device';
import { shortCode } from '@app/features/scan/shortCode';
import { useScannedCode } from '@app/hooks/useScannedCode';

import { type Draft, partSchema } from '../Draft';

export interface Note {
  tone: 'good' | 'waiting';
  text: string;
}

/** A shelf's tag shelves the part, and a tag that is on nothing yet becomes its article. */
export function useTagScans(change: (patch: Partial<Draft>) => void) {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const readOnce = useReadOnce();
  const word = useFailureText();
  const [note, setNote] = useState<Note>();
  const [lookUps, setLookUps] = useState(0);

  async function apply(code: string, article?: string): Promise<Note> {
    const foreign: Note = {
      tone: 'waiting',
      text: t('intakes.notATag', { code: shortCode(code) }),
    };
    if (!partSchema.shape.article.safeParse(code).success) return foreign;
    const [hit] = (await readOnce('search', { mode: 'home', q: code })).data;
    if (hit?.kind === 'item') {
      const { article, name } = hit.item;
      return {
        tone: 'waiting',
        text: t('intakes.tagTaken', { article, name }),
      };
    }
    if (hit?.shelf.archived) {
      const text = t('faults.archived', { value: hit.shelf.code });
      return { tone: 'waiting', text };
    }
    if (hit) {
      change({ warehouseId: hit.shelf.warehouseId, shelfId: hit.shelf.id });
      return {
        tone: 'good',
        text: t('intakes.shelved', { code: hit.shelf.code }),
      };
    }
    if (!article) return foreign;
    change({ article });
    return { tone: 'good', text: t('intakes.tagged', { code: article }) };
  }

  async function answer(code: string, article?: string) {
    setLookUps(count => count + 1);
    const outcome = await apply(code, article).catch((error): Note => ({
      tone: 'waiting',
      text: word(failureOf(error)),
    }));
    if (outcome.tone !== 'good') buzz('bad');
    setNote(outcome);
    setLookUps(count => count - 1);
  }

  const take = (code: string) => answer(code, articleOnTag(code));
  useScannedCode(take);
  return {
    take,
    /** What is entered as the article need not be a blank tag's. */
    takeTyped: (code: string) => answer(code, articleOnTag(code) ?? code),
    note,
    isLookingUp: lookUps > 0,
  };
}
