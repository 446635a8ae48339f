import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HostActions } from '../components/hosts/HostActions';
import { HostEditorStatus } from '../components/hosts/HostEditorStatus';
import { HostFields } from '../components/hosts/HostFields';
import { Button } from '../components/ui/Button';
import { ScrollBody, StackPage } from '../components/ui/Page';
import { useHostEditor } from '../hooks/useHostEditor';
import { useRecords } from '../hooks/useStores';
import { findHost } from '../model/records';

type Props = StaticScreenProps<{ hostId?: string }>;

export function HostEditorScreen({ route }: Props): ReactNode {
  const { hostId } = route.params;
  const saved = useRecords(records => findHost(records, hostId));
  const editor = useHostEditor(saved);
  return (
    <StackPage
      title={hostId ? 'Edit host' : 'New host'}
      action={
        <Button
          label="Save"
          look="primary"
          isDisabled={editor.isBusy}
          onPress={editor.save}
        />
      }
    >
      <HostEditorStatus activity={editor.activity} cancel={editor.cancel} />
      <ScrollBody>
        <HostFields
          form={editor.form}
          kept={editor.kept}
          onAddressSettled={editor.spreadAddress}
        />
        <HostActions saved={saved} editor={editor} />
      </ScrollBody>
    </StackPage>
  );
}
