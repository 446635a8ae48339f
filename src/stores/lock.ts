import { createStore, type StoreApi } from 'zustand/vanilla';
import { changeSettings } from '../model/edits';
import type {
  AppPhase,
  AuthMethod,
  AuthResult,
  Services,
  Unsubscribe,
} from '../services/types';
import {
  type Absence,
  afterPrompt,
  beginAbsence,
  isPastGrace,
} from './absence';
import type { Notices } from './notices';
import type { RecordsStore } from './records';

const PROBLEMS: Record<AuthResult, string | null> = {
  passed: null,
  cancelled: null,
  failed: 'Could not confirm that it is you. Try again.',
  noPasscode: 'Set a device passcode in the system settings first.',
};

interface LockState {
  isLocked: boolean;
  /** The app is not in front, and the system may be taking its picture. */
  isCovered: boolean;
  /** Null until the device has answered. */
  method: AuthMethod | null;
  /** Why the last unlock failed. */
  problem: string | null;
}

export interface Lock {
  state: StoreApi<LockState>;
  unlock(): Promise<void>;
  /** The gate: prompts every time, whatever the grace period. */
  confirmOwner(reason: string): Promise<boolean>;
  /** Prompts either way: turning it on proves that the user can get back in. */
  setEnabled(appLock: boolean): Promise<void>;
  /** `onEnter` hears each launch, return and unlock that lets the user in. */
  start(onEnter: () => void): Unsubscribe;
}

export function createLock(
  { deviceAuth, appPhase }: Services,
  records: RecordsStore,
  notices: Notices,
): Lock {
  const state = createStore<LockState>(() => ({
    isLocked: records.state.getState().settings.appLock,
    isCovered: appPhase.current() !== 'active',
    method: null,
    problem: null,
  }));
  let isPrompting = false;
  let absence: Absence | null = null;

  async function prompt(reason: string): Promise<AuthResult> {
    // One approval must never answer two requests.
    if (isPrompting) return 'cancelled';
    isPrompting = true;
    const result = await deviceAuth.authenticate(reason);
    isPrompting = false;
    absence &&= afterPrompt(absence, result === 'passed');
    if (result === 'passed') state.setState({ isLocked: false });
    return result;
  }

  async function unlock(): Promise<void> {
    state.setState({ problem: null });
    const result = await prompt('Unlock Thumbshell');
    state.setState({ problem: PROBLEMS[result] });
  }

  async function confirmOwner(reason: string): Promise<boolean> {
    const result = await prompt(reason);
    const problem = PROBLEMS[result];
    if (problem) notices.show(problem);
    return result === 'passed';
  }

  async function setEnabled(appLock: boolean): Promise<void> {
    if (await confirmOwner(`Turn ${appLock ? 'on' : 'off'} the app lock`)) {
      records.apply(changeSettings({ appLock }));
    }
  }

  function start(onEnter: () => void): Unsubscribe {
    let isArriving = true;

    function follow(phase: AppPhase): void {
      if (phase === 'background') {
        absence ??= beginAbsence(isPrompting);
        // Coming back from our own prompt must not open another.
        isArriving ||= !isPrompting;
      }
      if (phase !== 'active') return state.setState({ isCovered: true });

      const { appLock, graceSec } = records.state.getState().settings;
      const isLocked =
        state.getState().isLocked ||
        (appLock && absence !== null && isPastGrace(absence, graceSec));
      absence = null;
      // In one step, so that no frame shows the app between cover and lock.
      state.setState({ isLocked, isCovered: false });
      void deviceAuth.method().then(method => state.setState({ method }));

      if (!isArriving) return;
      isArriving = false;
      if (isLocked) void unlock();
      else onEnter();
    }

    const stopPhase = appPhase.subscribe(follow);
    const stopState = state.subscribe((now, before) => {
      if (before.isLocked && !now.isLocked) onEnter();
    });
    follow(appPhase.current());
    return () => {
      stopPhase();
      stopState();
    };
  }

  return { state, unlock, confirmOwner, setEnabled, start };
}
