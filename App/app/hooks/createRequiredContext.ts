import { createContext, useContext } from 'react';

export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} is not provided here.`);
    return value;
  }
  return [Context, useValue] as const;
}
