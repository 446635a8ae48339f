import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';

export function AddHostButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Add host"
      look="primary"
      icon={Plus}
      onPress={() => navigation.navigate('HostEditor', {})}
    />
  );
}
