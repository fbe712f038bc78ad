import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/primitives/button';
import { useAppNavigation } from './use-app-navigation';

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="plain"
      icon={ChevronLeft}
      label="Back"
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -6, gap: 2 } });
