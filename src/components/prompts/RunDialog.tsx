import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { describeCommand } from '../../model/button';
import { describeLogin } from '../../model/host';
import type { Prompt, RunQuestion } from '../../stores/prompts';
import { Code } from '../ui/Code';
import { Dialog } from '../ui/Dialog';
import { Note } from '../ui/Note';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function RunDialog({
  question,
  answer,
}: Prompt<RunQuestion>): ReactNode {
  const { button, host, lastHostName } = question;
  return (
    <Dialog
      title={`Run ${button.label}?`}
      action={{ label: 'Run', icon: Play, onPress: () => answer(true) }}
      onCancel={() => answer(false)}
    >
      {lastHostName !== undefined && (
        <Note
          kind="advice"
          text={`Last time this ran on ${lastHostName}. Now it goes to another host.`}
        />
      )}
      <Section title="Host">
        <Text variant="strong">{host.name}</Text>
        <Text variant="mono" tone="soft">
          {describeLogin(host)}
        </Text>
      </Section>
      <Section title="Command">
        <Code text={describeCommand(button)} />
      </Section>
    </Dialog>
  );
}
