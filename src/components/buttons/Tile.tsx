import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useRecords, useStores } from '../../hooks/useStores';
import { type CommandButton, commandGlimpse } from '../../model/button';
import { findHost } from '../../model/records';
import { TileFace } from './TileFace';

const ACTIONS = [
  { name: 'activate', label: 'Run' },
  { name: 'options', label: 'Edit, move or delete' },
];

interface Props {
  button: CommandButton;
  onHold: (buttonId: string) => void;
}

export const Tile = memo(function Tile({ button, onHold }: Props): ReactNode {
  const { runs, services } = useStores();
  const activity = useStore(runs.state, state => state.activity[button.id]);
  const pinnedHostName = useRecords(
    records => findHost(records, button.pinnedHostId)?.name,
  );
  const name = [
    button.label,
    commandGlimpse(button.command),
    pinnedHostName && `${pinnedHostName} (pinned)`,
    button.requireBiometric && 'requires biometrics',
    activity,
  ];

  function run(): void {
    void runs.tap(button);
  }

  function hold(): void {
    services.haptics.play('hold');
    onHold(button.id);
  }

  return (
    <Touchable
      accessible
      accessibilityRole="button"
      accessibilityLabel={name.filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={event =>
        event.nativeEvent.actionName === 'activate' ? run() : hold()
      }
      onPressIn={() => runs.anticipate(button)}
      onPress={run}
      onLongPress={hold}
      delayLongPress={450}
      activeScale={0.96}
      style={styles.tile}
    >
      <TileFace
        button={button}
        pinnedHostName={pinnedHostName}
        activity={activity}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
