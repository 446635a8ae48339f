import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HostEditor } from '../../hooks/useHostEditor';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';

/** Stands above the form, where neither scrolling nor the keyboard hides it. */
export function HostEditorStatus({
  activity,
  cancel,
}: Pick<HostEditor, 'activity' | 'cancel'>): ReactNode {
  const styles = useStyles();
  useAnnouncement('text' in activity ? activity.text : null);
  if (activity.kind === 'idle' || activity.kind === 'working') return null;
  const percent =
    activity.kind === 'unlocking' ? Math.round(activity.fraction * 100) : null;
  return (
    <View style={styles.status}>
      {'text' in activity ? (
        <Note kind={activity.kind} text={activity.text} />
      ) : (
        <Note
          kind="fact"
          text={
            percent === null
              ? 'Connecting…'
              : 'Unlocking the key. This is needed only once.'
          }
        >
          <Button label="Cancel" onPress={cancel} />
        </Note>
      )}
      {percent !== null && (
        <View
          role="progressbar"
          aria-label="Unlocking the key"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  status: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  track: { backgroundColor: colors.hairline },
  done: { height: space.xs, backgroundColor: colors.action },
}));
