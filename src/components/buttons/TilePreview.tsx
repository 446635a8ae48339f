import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useStores';
import { LABEL_MAX } from '../../model/button';
import type { ButtonForm } from '../../model/buttonForm';
import { firstCharacters } from '../../model/fields';
import { findHost } from '../../model/records';
import { space } from '../../theme/tokens';
import { Brackets } from '../ui/Brackets';
import { TileFace } from './TileFace';

export function TilePreview({
  control,
}: {
  control: Control<ButtonForm>;
}): ReactNode {
  const [label, command, color, requireBiometric, pinnedHostId] = useWatch({
    control,
    name: ['label', 'command', 'color', 'requireBiometric', 'pinnedHostId'],
  });
  const pinnedHostName = useRecords(
    records => findHost(records, pinnedHostId)?.name,
  );
  const button = {
    label: firstCharacters(label.trim(), LABEL_MAX) || 'Label',
    command: command || 'command',
    color,
    requireBiometric,
  };
  return (
    <Brackets aria-hidden style={styles.frame}>
      <View style={styles.tile}>
        <TileFace button={button} pinnedHostName={pinnedHostName} />
      </View>
    </Brackets>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: space.md },
  tile: { width: 176 },
});
