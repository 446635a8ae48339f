import { AppState, type AppStateStatus } from 'react-native';
import type { AppPhase, Watched } from '../types';
import { watch } from './watched';

// iOS can also report `unknown`, while the app is launching.
function phaseOf(state: AppStateStatus): AppPhase {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function watchAppPhase(): Watched<AppPhase> {
  return watch(phaseOf(AppState.currentState), report =>
    AppState.addEventListener('change', state => report(phaseOf(state))),
  );
}
