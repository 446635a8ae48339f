import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStores } from './useStores';

/** Asks before unsaved changes are dropped. Returns the way out once saved. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { prompts } = useStores();
  const isDone = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDone.current) return navigation.dispatch(data.action);
    void prompts
      .warn({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        action: 'Discard',
      })
      .then(isAgreed => isAgreed && navigation.dispatch(data.action));
  });

  return () => {
    if (isDone.current) return;
    isDone.current = true;
    navigation.goBack();
  };
}
