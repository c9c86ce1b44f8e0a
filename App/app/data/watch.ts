import type { Store } from '@reduxjs/toolkit';

/** Calls back each time that a value of the store changes, until the result is called. */
export function watch<State, Value>(
  store: Pick<Store<State>, 'getState' | 'subscribe'>,
  select: (state: NoInfer<State>) => Value,
  onChange: (value: Value, before: Value) => void,
): () => void {
  let value = select(store.getState());
  return store.subscribe(() => {
    const before = value;
    value = select(store.getState());
    if (value !== before) onChange(value, before);
  });
}
