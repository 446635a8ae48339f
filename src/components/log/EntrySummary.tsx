import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { useIsArmed } from '../../hooks/useIsArmed';
import { useRecords, useStores } from '../../hooks/useStores';
import type { LogEntry } from '../../model/logEntry';
import { findButton } from '../../model/records';
import { describeDuration, STATUS_NAMES } from '../../model/wording';
import { adviceFor } from '../../output/advice';
import { statusTones } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { RunNotes } from '../run/RunNotes';
import { Button } from '../ui/Button';
import { Code } from '../ui/Code';
import { Section } from '../ui/Section';
import { Status } from '../ui/Status';
import { card } from '../ui/surfaces';
import { Text } from '../ui/Text';
import { describeDay, describeTime } from './model';

export function EntrySummary({ entry }: { entry: LogEntry }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { runs } = useStores();
  const copy = useCopy();
  const isArmed = useIsArmed();
  const hasButton = useRecords(
    records => findButton(records, entry.buttonId) !== undefined,
  );
  const facts = {
    Host: entry.hostName,
    'Exit code': String(entry.exitCode ?? 'None'),
    Duration: describeDuration(entry.durationMs),
  };

  function runAgain(): void {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    void runs.repeat(entry);
  }

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.card}>
          <View>
            <Status
              tone={statusTones[entry.status]}
              label={STATUS_NAMES[entry.status]}
            />
            <Text variant="heading" role="heading" style={styles.label}>
              {entry.buttonLabel}
            </Text>
            <Text variant="small" tone="faint">
              {describeDay(entry.startedAt)} ·{' '}
              {describeTime(entry.startedAt, '2-digit')}
            </Text>
          </View>
          <View style={styles.facts}>
            {Object.entries(facts).map(([title, value]) => (
              <Section key={title} title={title} style={styles.part}>
                <Text variant="strong">{value}</Text>
              </Section>
            ))}
          </View>
          <Code text={entry.command} />
        </View>
        <RunNotes entry={entry} advice={adviceFor(entry)} />
      </View>
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon={Copy}
          onPress={() => copy(entry.output)}
          style={styles.part}
        />
        <Button
          label="Run again"
          look="primary"
          icon={RotateCw}
          isDisabled={!hasButton}
          isArmed={isArmed}
          onPress={runAgain}
          style={styles.part}
        />
      </View>
      {!hasButton && (
        <Text variant="small" tone="faint">
          Its button has been deleted, so this cannot be run again.
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { gap: space.md, paddingBottom: space.md },
  card: { ...card(colors), gap: space.md, padding: 14 },
  label: { marginTop: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  part: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
}));
