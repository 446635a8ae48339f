import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { StoredDataError } from '../../db/errors';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

interface Props {
  /** Such as "log". */
  what: string;
  error: unknown;
  onRetry: () => void;
  onStartFresh: () => void;
}

export function UnreadableData({
  what,
  error,
  onRetry,
  onStartFresh,
}: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isLasting = error instanceof StoredDataError;
  const cause = isLasting
    ? error.message
    : 'The device’s storage did not answer, and may be full.';

  function startFresh(): void {
    setIsAsking(false);
    try {
      onStartFresh();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <EmptyState
        title={`Your ${what} can’t be opened`}
        message={`${cause} Nothing has been changed or deleted.`}
      >
        <Button
          label="Try again"
          look="primary"
          icon={RotateCw}
          onPress={onRetry}
        />
        {isLasting && (
          <Button
            label="Set aside and start fresh"
            onPress={() => setIsAsking(true)}
          />
        )}
        {hasFailed && (
          <Note
            kind="problem"
            text="Could not start fresh. Free some space on this device first."
          />
        )}
      </EmptyState>
      {isAsking && (
        <Dialog
          title="Start fresh?"
          action={{ label: 'Start fresh', look: 'danger', onPress: startFresh }}
          onCancel={() => setIsAsking(false)}
        >
          <Text tone="soft">
            The old {what} stays on this device, but Thumbshell will no longer
            use it.
          </Text>
        </Dialog>
      )}
    </>
  );
}
