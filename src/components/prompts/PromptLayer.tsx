import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import type { Prompt } from '../../stores/prompts';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { InputDialog } from './InputDialog';
import { MismatchDialog } from './MismatchDialog';
import { RunDialog } from './RunDialog';
import { TrustDialog } from './TrustDialog';

function PromptDialog(prompt: Prompt): ReactNode {
  const { question, answer } = prompt;
  const { notices } = useStores();
  useEffect(() => {
    // Either could cover the dialog's buttons.
    notices.dismiss();
    if (question.kind !== 'input') Keyboard.dismiss();
  }, [notices, question]);

  switch (question.kind) {
    case 'run':
      return <RunDialog {...prompt} question={question} />;
    case 'trust':
      return <TrustDialog {...prompt} question={question} />;
    case 'mismatch':
      return <MismatchDialog {...prompt} question={question} />;
    case 'input':
      return <InputDialog {...prompt} question={question} />;
    case 'warning':
      return (
        <Dialog
          title={question.title}
          action={{
            label: question.action,
            look: 'danger',
            onPress: () => answer(true),
          }}
          onCancel={() => answer(false)}
        >
          <Text tone="soft">{question.message}</Text>
        </Dialog>
      );
  }
}

/** Shows the question that the stores are waiting on, over the screens. */
export function PromptLayer({ children }: { children: ReactNode }): ReactNode {
  const prompt = useStore(useStores().prompts.state, ({ queue }) => queue[0]);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={prompt !== undefined}
        style={styles.screens}
      >
        {children}
      </View>
      {prompt && <PromptDialog key={prompt.id} {...prompt} />}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
