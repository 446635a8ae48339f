import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSettings } from '../../hooks/useSettings';
import { useStores } from '../../hooks/useStores';
import type { AuthMethod } from '../../services/types';
import { SwitchRow } from '../ui/Row';
import { RowCard, Section } from '../ui/Section';
import { AmountRow } from './AmountRow';
import { GRACE_PERIOD } from './model';

function explain(method: AuthMethod | null, isOn: boolean): string | undefined {
  if (method === 'none')
    return 'Set a device passcode and enrol a face or fingerprint to use the lock.';
  if (method !== 'passcode') return undefined;
  return isOn
    ? 'No biometrics are enrolled, so your passcode unlocks the app.'
    : 'No biometrics are enrolled. Add a face or fingerprint in the system settings first.';
}

export function SecuritySettings(): ReactNode {
  const { lock } = useStores();
  const [settings, change] = useSettings();
  const method = useStore(lock.state, state => state.method);
  return (
    <Section title="Security">
      <RowCard>
        <SwitchRow
          label="App lock"
          detail={explain(method, settings.appLock)}
          isOn={settings.appLock}
          isDisabled={!settings.appLock && method !== 'biometrics'}
          onChange={isOn => void lock.setEnabled(isOn)}
        />
        <AmountRow
          amount={GRACE_PERIOD}
          value={settings.graceSec}
          onChange={graceSec => change({ graceSec })}
        />
      </RowCard>
    </Section>
  );
}
