import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Modal,
  StyleSheet,
} from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { LockCover } from './LockCover';

/** A Modal, so that neither the back button nor a keyboard reaches the app. */
export function LockPrompt(): ReactNode {
  const { lock } = useStores();
  const problem = useStore(lock.state, state => state.problem);
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Locked"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => BackHandler.exitApp()}
    >
      <LockCover label="Lock screen">
        <Text
          tone={problem ? 'bad' : 'soft'}

          style={styles.message}
        >
          {problem ?? 'Unlock to reach your servers.'}
        </Text>
        <Button
          label="Unlock"
          look="primary"
          icon={ScanFace}
          onPress={() => void lock.unlock()}
          style={styles.unlock}
        />
      </LockCover>
    </Modal>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  unlock: { minWidth: 240, minHeight: 52, marginTop: space.xl },
});
