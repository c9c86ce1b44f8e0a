import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { dequal } from 'dequal';

interface Props {
  row: unknown;
}

// A list that is read again in another order has new objects for the same records.
const isSame = ({ row, ...rest }: Props, { row: next, ...nextRest }: Props) =>
  shallowEqual(rest, nextRest) && dequal(row, next);

/** Draws a row again only when its record says something else, or another prop changes. */
export const memoRow = <Row extends (props: never) => ReactNode>(row: Row) =>
  memo(row as unknown as (props: Props) => ReactNode, isSame) as unknown as Row;
