import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { LockCover } from './LockCover';
import { LockPrompt } from './LockPrompt';

/** Hides the app but keeps it mounted, so a half-filled form survives. */
export function LockLayer({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, isCovered } = useStore(useStores().lock.state);
  const isHidden = isLocked || isCovered;

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[
          styles.app,
          isHidden && styles.hidden,
          isLocked && styles.locked,
        ]}
      >
        {children}
      </View>
      {isLocked ? (
        <LockPrompt />
      ) : (
        isCovered && <LockCover label="Privacy overlay" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0 },
  locked: { pointerEvents: 'none' },
});
