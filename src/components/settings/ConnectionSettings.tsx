import type { ReactNode } from 'react';
import { useSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../ui/Row';
import { RowCard, Section } from '../ui/Section';
import { AmountRow } from './AmountRow';
import { COMMAND_TIMEOUT, CONNECTION_TIMEOUT, KEEP_ALIVE } from './model';

export function ConnectionSettings(): ReactNode {
  const [settings, change] = useSettings();
  return (
    <Section title="Connection">
      <RowCard>
        <AmountRow
          amount={CONNECTION_TIMEOUT}
          value={settings.connectTimeoutSec}
          onChange={connectTimeoutSec => change({ connectTimeoutSec })}
        />
        <AmountRow
          amount={COMMAND_TIMEOUT}
          value={settings.commandTimeoutSec}
          onChange={commandTimeoutSec => change({ commandTimeoutSec })}
        />
        <AmountRow
          amount={KEEP_ALIVE}
          value={settings.keepAliveSec}
          onChange={keepAliveSec => change({ keepAliveSec })}
        />
        <SwitchRow
          label="Auto-connect"
          isOn={settings.autoConnect}
          onChange={autoConnect => change({ autoConnect })}
        />
      </RowCard>
    </Section>
  );
}
