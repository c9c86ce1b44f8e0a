import { useState } from 'react';

import { likelyPartNumbers } from '@unbolt/data/suggestions/partNumbers';

import { useDevice } from '@app/device/Device';

interface Recognition {
  state: 'idle' | 'reading' | 'found' | 'nothing' | 'failed';
  /** The likeliest first. */
  numbers?: string[];
}

/** Reads the part numbers off a photo of a label, preferring the known ones. */
export function useRecognition(known: readonly { number: string }[]) {
  const { recognizer, buzz } = useDevice();
  const [{ state, numbers = [] }, setRecognition] = useState<Recognition>({
    state: 'idle',
  });

  async function recognize(uri: string): Promise<Recognition> {
    const text = await recognizer.readText(uri);
    const numbers = likelyPartNumbers(
      text,
      known.map(({ number }) => number),
    ).map(({ number }) => number);
    return { state: numbers.length > 0 ? 'found' : 'nothing', numbers };
  }

  return {
    state,
    numbers,
    /** Gives the best number, if there is one. */
    async read(uri: string) {
      setRecognition({ state: 'reading' });
      const outcome = await recognize(uri).catch((): Recognition => ({
        state: 'failed',
      }));
      setRecognition(outcome);
      buzz(outcome.state === 'found' ? 'good' : 'bad');
      return outcome.numbers?.[0];
    },
  };
}
