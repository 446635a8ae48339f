import { type ReactNode, useState } from 'react';
import type { InputQuestion, Prompt } from '../../stores/prompts';
import { Chip, Chips } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

export function InputDialog({
  question,
  answer,
}: Prompt<InputQuestion>): ReactNode {
  const { title, message, label, limit, presets } = question;
  const [text, setText] = useState(question.initial);
  const [error, setError] = useState<string>();

  function change(typed: string): void {
    setText(typed);
    setError(undefined);
  }

  function save(): void {
    const problem = question.submit(text);
    if (problem === null) answer(true);
    else setError(problem);
  }

  return (
    <Dialog
      title={title}
      action={{ label: 'Save', onPress: save }}
      onCancel={() => answer(false)}
    >
      {message !== undefined && <Text tone="soft">{message}</Text>}
      {presets && (
        <Chips>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              label={preset.label}
              isChosen={preset.text === text}
              onPress={() => change(preset.text)}
            />
          ))}
        </Chips>
      )}
      <Field
        label={label}
        kind={presets ? 'number' : 'words'}
        value={text}
        limit={limit}
        error={error}
        autoFocus={!presets}
        selectTextOnFocus
        onChangeText={change}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
