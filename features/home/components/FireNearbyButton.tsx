import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { useIsLargeText } from '@/shared/hooks/useTextStyle';

export function FireNearbyButton({ isWide }: { isWide: boolean }): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Button
      label="Fire nearby?"
      icon={isLargeText ? undefined : 'life-buoy'}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Shelter')}
      style={isWide && styles.wide}
    />
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
