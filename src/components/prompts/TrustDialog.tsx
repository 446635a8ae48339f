import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { keyFamily } from '../../model/host';
import type { HostKeyQuestion, Prompt } from '../../stores/prompts';
import { Fingerprint } from '../hosts/Fingerprint';
import { Brackets } from '../ui/Brackets';
import { Code } from '../ui/Code';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

export function TrustDialog({
  question,
  answer,
}: Prompt<HostKeyQuestion>): ReactNode {
  const { host, offered } = question;
  const family = keyFamily(offered.keyType);
  return (
    <Dialog
      overline={{ text: 'First connection', tone: 'faint' }}
      title={`Trust ${host.name}?`}
      action={{
        label: 'Trust',
        icon: ShieldCheck,
        onPress: () => answer(true),
      }}
      onCancel={() => answer(false)}
    >
      <Text tone="soft">
        Check that this fingerprint is your server’s. It is saved, and any other
        key is refused.
      </Text>
      <Brackets>
        <Fingerprint title={family.toUpperCase()} value={offered.fingerprint} />
      </Brackets>
      <Text variant="small" tone="faint">
        To see it on the server:
      </Text>
      <Code text={`ssh-keygen -lf /etc/ssh/ssh_host_${family}_key.pub`} />
    </Dialog>
  );
}
