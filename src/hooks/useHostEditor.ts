import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { splitAddress } from '../model/address';
import { describeLogin, type Host } from '../model/host';
import { type HostForm, hostFormSchema, toHostForm } from '../model/hostForm';
import { KeyError } from '../ssh/errors';
import { describeFailure, isKind } from '../stores/failures';
import { createHostDrafter } from '../stores/hostDrafter';
import type { HostDraft } from '../stores/hosts';
import { useHasSecret } from './useHasSecret';
import { useLeaveGuard } from './useLeaveGuard';
import { useRecords, useStores } from './useStores';

export type HostEditorActivity =
  | { kind: 'idle' | 'working' | 'testing' }
  | { kind: 'unlocking'; fraction: number }
  | { kind: 'success' | 'problem'; text: string };

const IDLE: HostEditorActivity = { kind: 'idle' };

export interface HostEditor {
  form: UseFormReturn<HostForm>;
  kept: Host['authType'] | null;
  activity: HostEditorActivity;
  isBusy: boolean;
  /** Moves a pasted user and port from the address into their own fields. */
  spreadAddress: () => void;
  save: () => void;
  test: () => void;
  cancel: () => void;
  forgetKey: (host: Host) => void;
  remove: (host: Host) => void;
}

export function useHostEditor(saved: Host | undefined): HostEditor {
  const { services, records, hosts } = useStores();
  const others = useRecords(all => all.hosts).filter(
    host => host.id !== saved?.id,
  );
  const kept = useHasSecret(saved) && saved ? saved.authType : null;
  const form = useForm({
    defaultValues: toHostForm(saved),
    resolver: zodResolver(
      hostFormSchema(
        others.map(host => host.name),
        kept,
      ),
    ),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [drafter] = useState(() =>
    createHostDrafter(services.ssh, records, saved?.id),
  );
  const [activity, setActivity] = useState(IDLE);
  const work = useRef<AbortController>(undefined);

  useEffect(() => {
    // A result speaks of the values that were tested, so an edit ends it.
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback({ type }) {
        if (type !== 'change') return;
        work.current?.abort();
        setActivity(IDLE);
      },
    });
    return () => {
      stopWatching();
      work.current?.abort();
    };
  }, [form]);

  function spreadAddress(): void {
    const parts = splitAddress(form.getValues('address'));
    for (const field of ['address', 'port', 'username'] as const) {
      const value = parts[field];
      if (value === undefined || value === form.getValues(field)) continue;
      form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  async function withDraft(
    act: (draft: HostDraft, signal: AbortSignal) => Promise<HostEditorActivity>,
  ): Promise<void> {
    if (work.current) return;
    const { signal } = (work.current = new AbortController());
    const onProgress = (fraction: number): void =>
      setActivity({ kind: 'unlocking', fraction });
    let result = IDLE;
    try {
      spreadAddress();
      setActivity({ kind: 'working' });
      await form.handleSubmit(async values => {
        const draft = await drafter.draft(values, { signal, onProgress });
        if (!signal.aborted) result = await act(draft, signal);
      })();
    } catch (error) {
      if (error instanceof KeyError) {
        form.setError(
          error.field,
          { message: error.message },
          { shouldFocus: true },
        );
      } else if (!isKind(error, 'cancelled')) {
        result = { kind: 'problem', text: describeFailure(error) };
      }
    }
    work.current = undefined;
    setActivity(result);
  }

  return {
    form,
    kept,
    activity,
    isBusy: activity.kind !== 'idle' && !('text' in activity),
    spreadAddress,
    save: () =>
      void withDraft(async draft => {
        if (await hosts.save(draft)) leave();
        return IDLE;
      }),
    test: () =>
      void withDraft(async (draft, signal) => {
        setActivity({ kind: 'testing' });
        await hosts.test(draft, key => drafter.trust(draft.host, key), signal);
        return {
          kind: 'success',
          text: `Connected and logged in as ${describeLogin(draft.host)}.`,
        };
      }),
    cancel: () => work.current?.abort(),
    forgetKey: host =>
      void hosts.forgetKey(host).then(isDone => isDone && setActivity(IDLE)),
    remove: host => void hosts.remove(host).then(isDone => isDone && leave()),
  };
}
