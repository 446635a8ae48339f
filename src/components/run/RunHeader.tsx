import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { useIsArmed } from '../../hooks/useIsArmed';
import { useStores } from '../../hooks/useStores';
import { isLive, type Run } from '../../stores/run/board';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { RunStatus } from './RunStatus';

function RunActions({ run }: { run: Run }): ReactNode {
  const { runs } = useStores();
  const copy = useCopy();
  const { width, height, fontScale } = useWindowDimensions();
  const isTight = width / fontScale < 360 || height < 500;
  const shared = { isArmed: useIsArmed(), isIconOnly: true };
  const { progress } = run;
  return (
    <>
      <Button
        {...shared}
        label="Copy"
        icon={Copy}
        onPress={() => copy(run.output.transcript.text())}
      />
      <Button
        {...shared}
        label="Clear"
        icon={Eraser}
        onPress={() => runs.clear(run)}
      />
      {progress.phase === 'ended' ? (
        <Button
          {...shared}
          label="Run again"
          icon={RotateCw}
          onPress={() => void runs.repeat(progress.entry)}
        />
      ) : (
        <Button
          {...shared}
          label="Stop"
          look="danger"
          icon={Square}
          isIconOnly={isTight}
          onPress={() => void runs.stop(run.host.id)}
        />
      )}
    </>
  );
}

export function RunHeader({ run }: { run: Run }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {run.button.label}
        </Text>
        <RunStatus run={run} />
      </View>
      {/* Stop and Run again take each other's place, so each is armed anew. */}
      <RunActions key={`${run.id} ${isLive(run)}`} run={run} />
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
