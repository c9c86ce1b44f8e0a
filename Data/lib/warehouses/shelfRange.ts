import type { FieldFault } from '../faults';
import { codeKey } from '../search/folding';
import { MAX_NEW_SHELVES } from './schema';

const piecesOf = (code: string) => code.trim().split(/(\d+)/);

/** Every code from S-01 to S-40: the two may differ in one number only. */
export function shelfRange(
  first: string,
  last: string,
): string[] | Omit<FieldFault, 'field'> {
  if (!last.trim() || codeKey(first) === codeKey(last)) return [first.trim()];

  const pieces = piecesOf(first);
  const lastPieces = piecesOf(last);
  const [place = 0, ...otherPlaces] = pieces.flatMap((piece, index) =>
    codeKey(piece) === codeKey(lastPieces[index] ?? '') ? [] : [index],
  );
  const from = pieces[place] ?? '';
  const to = lastPieces[place] ?? '';
  if (
    pieces.length !== lastPieces.length ||
    otherPlaces.length > 0 ||
    ![from, to].every(piece => /^\d{1,15}$/.test(piece))
  ) {
    return { code: 'range_mismatch' };
  }

  const length = Number(to) - Number(from) + 1;
  if (length < 1) return { code: 'range_backwards' };
  if (length > MAX_NEW_SHELVES) {
    return { code: 'too_many', limit: MAX_NEW_SHELVES };
  }
  return Array.from({ length }, (_, step) => {
    const number = String(Number(from) + step).padStart(from.length, '0');
    return pieces
      .map((piece, index) => (index === place ? number : piece))
      .join('');
  });
}
