import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A phone's screen slides in, and is whole from the start. */
const waitsForPaint = Platform.OS === 'web';

/**
 * False in the frame that answers a tap, on mounting or on a change of `subject`,
 * so that heavy parts can follow in the next. It is no transition, since
 * FlashList does not survive a render that is interrupted.
 */
export function useIsPainted(subject = ''): boolean {
  const [painted, setPainted] = useState<string>();
  useEffect(() => {
    if (!waitsForPaint) return undefined;
    const frame = requestAnimationFrame(() => setPainted(subject));
    return () => cancelAnimationFrame(frame);
  }, [subject]);
  return !waitsForPaint || painted === subject;
}
