import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { useIsArmed } from '../../hooks/useIsArmed';
import { useStores } from '../../hooks/useStores';
import type { LogEntry } from '../../model/logEntry';
import type { Run } from '../../stores/run/board';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { RunStatus } from './RunStatus';

// It takes Stop's place, so a late or doubled Stop must not reach it.
function RunAgain({ entry }: { entry: LogEntry }): ReactNode {
  const { runs } = useStores();
  return (
    <Button
      label="Run again"
      icon={RotateCw}
      isIconOnly
      isArmed={useIsArmed()}
      onPress={() => void runs.repeat(entry)}
    />
  );
}

export function RunHeader({ run }: { run: Run }): ReactNode {
  const { runs } = useStores();
  const copy = useCopy();
  const { width, height, fontScale } = useWindowDimensions();
  const isTight = width / fontScale < 360 || height < 500;
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {run.button.label}
        </Text>
        <RunStatus run={run} />
      </View>
      <Button
        label="Copy"
        icon={Copy}
        isIconOnly
        onPress={() => copy(run.output.transcript.text())}
      />
      <Button
        label="Clear"
        icon={Eraser}
        isIconOnly
        onPress={() => runs.clear(run)}
      />
      {run.progress.phase === 'ended' ? (
        <RunAgain key={run.id} entry={run.progress.entry} />
      ) : (
        <Button
          label="Stop"
          look="danger"
          icon={Square}
          isIconOnly={isTight}
          onPress={() => void runs.stop(run.host.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: 14,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'none' },
});
