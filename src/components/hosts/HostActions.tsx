import Plug from 'lucide-react-native/icons/plug';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { HostEditor } from '../../hooks/useHostEditor';
import { type Host, keyFamily } from '../../model/host';
import { space } from '../../theme/tokens';
import { Brackets } from '../ui/Brackets';
import { Button } from '../ui/Button';
import { Fingerprint } from './Fingerprint';

export function HostActions({
  saved,
  editor,
}: {
  saved?: Host;
  editor: HostEditor;
}): ReactNode {
  const isDisabled = editor.isBusy;
  return (
    <>
      <Button
        label="Test connection"
        icon={Plug}
        isDisabled={isDisabled}
        onPress={editor.test}
      />
      {saved?.hostKeyFingerprint && (
        <Brackets style={styles.hostKey}>
          <Fingerprint
            title={`Host key · ${keyFamily(saved.hostKeyType)}`}
            value={saved.hostKeyFingerprint}
          />
          <Button
            label="Forget host key"
            icon={ShieldOff}
            isDisabled={isDisabled}
            onPress={() => editor.forgetKey(saved)}
          />
        </Brackets>
      )}
      {saved && (
        <Button
          label="Delete host"
          look="caution"
          icon={Trash}
          isDisabled={isDisabled}
          onPress={() => editor.remove(saved)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hostKey: { gap: space.md } });
