import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { articleOnTag } from '@unbolt/data/intakes/blankTag';

import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import { useDevice } from '@app/device/Device';
import { useReadTag } from '@app/features/scan/hooks/useReadTag';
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
  const readTag = useReadTag();
  const word = useFailureText();
  const [note, setNote] = useState<Note>();
  const [lookUps, setLookUps] = useState(0);

  async function apply(code: string, article?: string): Promise<Note> {
    const foreign: Note = {
      tone: 'waiting',
      text: t('intakes.notATag', { code: shortCode(code) }),
    };
    if (!partSchema.shape.article.safeParse(code).success) return foreign;
    const { item, shelf } = await readTag(code);
    if (item) {
      const { article, name } = item;
      return {
        tone: 'waiting',
        text: t('intakes.tagTaken', { article, name }),
      };
    }
    if (shelf?.archived) {
      const text = t('faults.archived', { value: shelf.code });
      return { tone: 'waiting', text };
    }
    if (shelf) {
      change({ warehouseId: shelf.warehouseId, shelfId: shelf.id });
      return {
        tone: 'good',
        text: t('intakes.shelved', { code: shelf.code }),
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
