import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { Icon, type IconName } from '@Components/ui/Icon';
import { Segments } from '@Components/ui/Segments';

type Props<Value extends string | number> = ComponentProps<typeof Segments<Value>> & {
  icon: IconName;
};

export function ChoiceCard<Value extends string | number>({ icon, ...choice }: Props<Value>) {
  return (
    <Card style={styles.card}>
      <View style={styles.name}>
        <Icon name={icon} />
        <AppText>{choice.name}</AppText>
      </View>
      <Segments {...choice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 6, paddingBottom: 8 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8 },
});
