import { useSelector } from 'react-redux';
import { createSelector } from '@reduxjs/toolkit';

import type { DataState } from '@app/data/DataStore';
import { selectUnsent } from '@app/data/syncStatus';

const selectStates = createSelector(selectUnsent, unsent => {
  const states = new Map<string, 'queued' | 'refused'>();
  for (const { record, refusal } of unsent) {
    states.set(
      record.id,
      refusal ? 'refused' : (states.get(record.id) ?? 'queued'),
    );
  }
  return states;
});

/** Nothing, once the server has all of the device's edits of a record. */
export const useQueueState = (id: string) =>
  useSelector((state: DataState) => selectStates(state).get(id));
