import { createStore } from 'zustand/vanilla';
import type { Watched } from '../types';

/** Follows a source for the life of the app, and passes on only real changes. */
export function watch<Value extends string | boolean>(
  initial: Value,
  follow: (report: (value: Value) => void) => void,
): Watched<Value> {
  const store = createStore(() => initial);
  follow(value => store.setState(value, true));
  return {
    current: store.getState,
    subscribe: listener => store.subscribe(value => listener(value)),
  };
}
