import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { SPACING } from '@/shared/constants/layout';

export function GuestCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <IconTile icon="cloud" />
      <AppText variant="heading" headingLevel={2}>
        Keep your plans on every device
      </AppText>
      <AppText color="textSecondary">
        For now, they’re only on this one. With an account you can open them on any phone or the
        web, and email them to family.
      </AppText>
      <Button
        label="Sign in or sign up"
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.xs } });
