import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LogEntry } from '../../model/logEntry';
import { space } from '../../theme/tokens';
import { Note } from '../ui/Note';

interface Props {
  entry: LogEntry;
  advice: string | null;
  isUnlogged?: boolean;
}

/** What there is to say about a run, beyond its exit code. */
export function RunNotes({ entry, advice, isUnlogged }: Props): ReactNode {
  if (entry.errorMessage === null && advice === null && !isUnlogged)
    return null;
  return (
    <View style={styles.notes}>
      {entry.errorMessage !== null && (
        <Note
          kind={entry.status === 'aborted' ? 'fact' : 'problem'}
          text={entry.errorMessage}
        />
      )}
      {advice !== null && <Note kind="advice" text={advice} />}
      {isUnlogged && (
        <Note kind="problem" text="This run could not be written to the log." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, marginTop: space.sm },
});
