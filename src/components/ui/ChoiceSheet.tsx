import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from './Segments';
import { Sheet, SheetItem } from './Sheet';

export interface ChoiceProps<Value> {
  label: string;
  options: (Option<Value> & { detail?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  onClosed,
}: ChoiceProps<Value> & { onClosed: () => void }): ReactNode {
  return (
    <Sheet title={label} onClosed={onClosed}>
      <View role="radiogroup" aria-label={label}>
        {options.map(option => (
          <SheetItem
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
