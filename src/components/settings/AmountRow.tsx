import type { ReactNode } from 'react';
import { useStores } from '../../hooks/useStores';
import { parseWhole } from '../../model/fields';
import { LinkRow } from '../ui/Row';
import type { Amount } from './model';

interface Props {
  amount: Amount;
  value: number | null;
  onChange: (value: number) => void;
  /** For an override: what applies while it is blank, and how to blank it. */
  fallback?: number;
  onReset?: () => void;
}

export function AmountRow({
  amount,
  value,
  onChange,
  fallback = 0,
  onReset,
}: Props): ReactNode {
  const { prompts } = useStores();
  const { label, unit, range, describe } = amount;
  const limits = `${range.min}–${range.max}`;

  function submit(text: string): string | null {
    const typed = parseWhole(text, range);
    if (typed !== null) onChange(typed);
    else if (onReset && text.trim() === '') onReset();
    else return `${label} must be ${limits} ${unit.toLowerCase()}`;
    return null;
  }

  function ask(): void {
    const presets = amount.presets.map(preset => ({
      label: describe(preset),
      text: String(preset),
    }));
    void prompts.ask({
      kind: 'input',
      title: label,
      message: amount.meaning,
      label: `${unit} (${limits})`,
      initial: String(value ?? ''),
      presets: onReset ? [{ label: 'Default', text: '' }, ...presets] : presets,
      submit,
    });
  }

  const shown =
    value === null ? `Default (${describe(fallback)})` : describe(value);
  return <LinkRow label={label} value={shown} onPress={ask} />;
}
