import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import type { ButtonForm } from '../../model/buttonForm';
import { describeLogin } from '../../model/host';
import { space } from '../../theme/tokens';
import { AmountRow } from '../settings/AmountRow';
import { COMMAND_TIMEOUT } from '../settings/model';
import { SwitchRow } from '../ui/Row';
import { RowCard } from '../ui/Section';
import { Select } from '../ui/Select';
import { ColorPicker } from './ColorPicker';

const GATE_NOTES = {
  biometrics: undefined,
  passcode: 'No biometrics are set up, so your passcode is used.',
  none: 'Needs a device passcode. Without one, the button will not run.',
};

export function ButtonOptions({
  control,
}: {
  control: Control<ButtonForm>;
}): ReactNode {
  const { records, lock } = useStores();
  const { groups, hosts, settings } = useStore(records.state);
  const method = useStore(lock.state, state => state.method);
  const group = useController({ control, name: 'groupId' }).field;
  const pin = useController({ control, name: 'pinnedHostId' }).field;
  const color = useController({ control, name: 'color' }).field;
  const confirm = useController({ control, name: 'confirmBeforeRun' }).field;
  const gate = useController({ control, name: 'requireBiometric' }).field;
  const timeout = useController({ control, name: 'timeoutSec' }).field;

  return (
    <>
      <View style={styles.pair}>
        <Select
          label="Group"
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={group.value}
          onChange={group.onChange}
        />
        <Select
          label="Pinned host"
          options={[
            { value: null, label: 'None', detail: 'Runs on the active host' },
            ...hosts.map(host => ({
              value: host.id,
              label: host.name,
              detail: describeLogin(host),
            })),
          ]}
          value={pin.value}
          onChange={pin.onChange}
        />
      </View>
      <ColorPicker value={color.value} onChange={color.onChange} />
      <RowCard>
        <SwitchRow
          label="Confirm before run"
          isOn={confirm.value}
          onChange={confirm.onChange}
        />
        <SwitchRow
          label="Require biometrics"
          detail={GATE_NOTES[method ?? 'biometrics']}
          isOn={gate.value}
          onChange={gate.onChange}
        />
        <AmountRow
          amount={COMMAND_TIMEOUT}
          value={timeout.value}
          fallback={settings.commandTimeoutSec}
          onChange={timeout.onChange}
          onReset={() => timeout.onChange(null)}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
});
