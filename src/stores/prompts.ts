import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CommandButton } from '../model/button';
import type { Host, HostKey } from '../model/host';
import { newId } from '../model/records';

export interface RunQuestion {
  kind: 'run';
  button: CommandButton;
  host: Host;
  /** Set when "Run again" would go to another host than last time. */
  lastHostName?: string;
}

export interface HostKeyQuestion {
  kind: 'trust' | 'mismatch';
  host: Host;
  offered: HostKey;
}

/** Asked before something is lost or ended. */
export interface WarningQuestion {
  kind: 'warning';
  title: string;
  message: string;
  action: string;
}

export interface InputQuestion {
  kind: 'input';
  title: string;
  message?: string;
  label: string;
  initial: string;
  limit?: number;
  /** Makes it a number's prompt, with common values to pick from. */
  presets?: { label: string; text: string }[];
  /** Takes the text and returns null, or returns what is wrong with it. */
  submit: (text: string) => string | null;
}

type Question = RunQuestion | HostKeyQuestion | WarningQuestion | InputQuestion;

export interface Prompt<Asked = Question> {
  id: string;
  question: Asked;
  answer: (isYes: boolean) => void;
}

export interface Prompts {
  /** The first in the queue is on screen. */
  state: StoreApi<{ queue: Prompt[] }>;
  /** Aborting withdraws the question, which counts as a no. */
  ask(question: Question, signal?: AbortSignal): Promise<boolean>;
  warn(warning: Omit<WarningQuestion, 'kind'>): Promise<boolean>;
}

export function createPrompts(): Prompts {
  const state = createStore<{ queue: Prompt[] }>(() => ({ queue: [] }));

  // A double tap asks twice before the first dialog has been drawn.
  function isOpen(asked: Question): boolean {
    return state
      .getState()
      .queue.some(
        ({ question }) =>
          'title' in asked &&
          'title' in question &&
          question.title === asked.title,
      );
  }

  function ask(question: Question, signal?: AbortSignal): Promise<boolean> {
    return new Promise(resolve => {
      if (signal?.aborted || isOpen(question)) return resolve(false);
      const id = newId();
      const answer = (isYes: boolean): void => {
        state.setState(({ queue }) => ({
          queue: queue.filter(prompt => prompt.id !== id),
        }));
        resolve(isYes);
      };
      signal?.addEventListener('abort', () => answer(false));
      state.setState(({ queue }) => ({
        queue: [...queue, { id, question, answer }],
      }));
    });
  }

  return { state, ask, warn: warning => ask({ kind: 'warning', ...warning }) };
}
