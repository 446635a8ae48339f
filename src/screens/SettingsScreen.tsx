import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AmountRow } from '../components/settings/AmountRow';
import { ConnectionSettings } from '../components/settings/ConnectionSettings';
import { LOG_RETENTION } from '../components/settings/model';
import { SecuritySettings } from '../components/settings/SecuritySettings';
import { Column, ScrollBody, TabHeader, TabPage } from '../components/ui/Page';
import { LinkRow } from '../components/ui/Row';
import { RowCard, Section } from '../components/ui/Section';
import { type Option, Segments } from '../components/ui/Segments';
import { useSettings } from '../hooks/useSettings';
import { useStores } from '../hooks/useStores';
import type { Appearance } from '../model/settings';

const APPEARANCES: Option<Appearance>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { log } = useStores();
  const [settings, change] = useSettings();
  return (
    <TabPage>
      <Column>
        <TabHeader title="Settings" />
        <ScrollBody>
          <SecuritySettings />
          <ConnectionSettings />
          <Section title="Appearance">
            <Segments
              label="Appearance"
              role="radio"
              options={APPEARANCES}
              value={settings.appearance}
              onChange={appearance => change({ appearance })}
            />
          </Section>
          <Section title="Data">
            <RowCard>
              <AmountRow
                amount={LOG_RETENTION}
                value={settings.retentionDays}
                onChange={days => void log.setRetention(days)}
              />
              <LinkRow
                label="About"
                onPress={() => navigation.navigate('About')}
              />
            </RowCard>
          </Section>
        </ScrollBody>
      </Column>
    </TabPage>
  );
}
