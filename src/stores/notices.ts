import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notices {
  state: StoreApi<{ text: string; count: number; isShown: boolean }>;
  show(text: string): void;
  dismiss(): void;
}

/** One short, passing message at a time. */
export function createNotices(): Notices {
  const state = createStore(() => ({ text: '', count: 0, isShown: false }));
  return {
    state,
    show: text =>
      state.setState(({ count }) => ({
        text,
        count: count + 1,
        isShown: true,
      })),
    dismiss: () => state.setState({ isShown: false }),
  };
}
