import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@Components/Card';
import { Icon, type IconName } from '@Components/Icon';
import { Segments } from '@Components/Segments';
import { Words } from '@Components/Words';

type Props<Value extends string | number> = ComponentProps<typeof Segments<Value>> & {
  icon: IconName;
};

export function ChoiceCard<Value extends string | number>({ icon, ...choice }: Props<Value>) {
  return (
    <Card style={styles.card}>
      <View style={styles.name}>
        <Icon name={icon} />
        <Words>{choice.name}</Words>
      </View>
      <Segments {...choice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 6, paddingBottom: 8 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8 },
});
