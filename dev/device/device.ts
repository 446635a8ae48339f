import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  AppPhase,
  AuthMethod,
  AuthResult,
  DeviceAuth,
  KeyValueStore,
  Watched,
} from '../../src/services/types';

/** What the Device menu sets. A reload relaunches the app, and keeps these. */
export interface DeviceSettings {
  online: boolean;
  authMethod: AuthMethod;
  secureStoreLocked: boolean;
}

export interface DeviceState extends DeviceSettings {
  phase: AppPhase;
  awake: boolean;
  /** When the app will be back from the background, by `Date.now()`. */
  returnsAt: number | null;
  prompt: { reason: string; answer(result: AuthResult): void } | null;
}

export interface Device {
  state: StoreApi<DeviceState>;
  auth: DeviceAuth;
  watch<Key extends keyof DeviceState>(key: Key): Watched<DeviceState[Key]>;
  change(settings: Partial<DeviceSettings>): void;
  goToBackground(seconds: number): void;
  comeBack(): void;
}

/** The phone that the preview pretends to be. */
export function createDevice(storage: KeyValueStore): Device {
  const stored = (): Partial<DeviceSettings> =>
    JSON.parse(storage.get('settings') ?? '{}') as Partial<DeviceSettings>;
  const state = createStore<DeviceState>(() => ({
    online: true,
    authMethod: 'biometrics',
    secureStoreLocked: false,
    ...stored(),
    phase: 'active',
    awake: false,
    returnsAt: null,
    prompt: null,
  }));
  let returnTimer: ReturnType<typeof setTimeout> | undefined;

  function comeBack(): void {
    clearTimeout(returnTimer);
    state.setState({ phase: 'active', returnsAt: null });
  }

  function goToBackground(seconds: number): void {
    if (state.getState().phase !== 'active') return;
    const ms = seconds * 1000;
    state.setState({ phase: 'inactive' });
    state.setState({ phase: 'background', returnsAt: Date.now() + ms });
    returnTimer = setTimeout(comeBack, ms);
  }

  async function authenticate(reason: string): Promise<AuthResult> {
    // A phone answers later, so a prompt that a change of phase asks for must
    // not change the phase again before every listener has heard the first.
    await Promise.resolve();
    const { authMethod, phase } = state.getState();
    if (authMethod === 'none') return 'noPasscode';
    // There is no prompt from the background, or on top of another.
    if (phase !== 'active') return 'failed';
    return new Promise(resolve => {
      function answer(result: AuthResult): void {
        state.setState({ phase: 'active', prompt: null });
        resolve(result);
      }
      state.setState({ phase: 'inactive', prompt: { reason, answer } });
    });
  }

  return {
    state,
    auth: {
      method: () => Promise.resolve(state.getState().authMethod),
      authenticate,
    },
    watch: key => ({
      current: () => state.getState()[key],
      subscribe: listener =>
        state.subscribe((now, before) => {
          if (now[key] !== before[key]) listener(now[key]);
        }),
    }),
    change(settings) {
      storage.set('settings', JSON.stringify({ ...stored(), ...settings }));
      state.setState(settings);
      // A phone's biometrics cannot change while the app is in front.
      if (!settings.authMethod || state.getState().phase !== 'active') return;
      state.setState({ phase: 'inactive' });
      state.setState({ phase: 'active' });
    },
    goToBackground,
    comeBack,
  };
}
