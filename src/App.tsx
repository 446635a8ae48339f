import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LockLayer } from './components/lock/LockLayer';
import { NoticeBar } from './components/prompts/NoticeBar';
import { CrashBoundary } from './components/recovery/CrashBoundary';
import { UnreadableData } from './components/recovery/UnreadableData';
import { Themed } from './components/ui/Themed';
import { setLogAside } from './db/logFile';
import { setRecordsAside } from './db/records';
import { StoresContext } from './hooks/useStores';
import { Navigation } from './navigation/Navigation';
import type { Services } from './services/types';
import { createStores, type Stores } from './stores/createStores';

function open(services: Services): { stores: Stores } | { error: unknown } {
  try {
    return { stores: createStores(services) };
  } catch (error) {
    return { error };
  }
}

function Opened({ stores }: { stores: Stores }): ReactNode {
  const appearance = useStore(
    stores.records.state,
    ({ settings }) => settings.appearance,
  );
  useEffect(() => stores.start(), [stores]);
  useEffect(
    () => stores.services.systemAppearance.set(appearance),
    [stores, appearance],
  );
  return (
    <StoresContext value={stores}>
      <Themed appearance={appearance}>
        <CrashBoundary>
          <LockLayer>
            <Navigation />
            <NoticeBar />
          </LockLayer>
        </CrashBoundary>
      </Themed>
    </StoresContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [attempt, setAttempt] = useState(() => open(services));
  const retry = (): void => setAttempt(open(services));

  function startFresh(): void {
    // The log goes aside too: default settings would unlock it and purge it.
    setLogAside(services.keyValue);
    setRecordsAside(services.keyValue);
    retry();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {'stores' in attempt ? (
            <Opened stores={attempt.stores} />
          ) : (
            <Themed appearance="system">
              <UnreadableData
                what="saved data"
                error={attempt.error}
                onRetry={retry}
                onStartFresh={startFresh}
              />
            </Themed>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
