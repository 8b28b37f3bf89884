import { StyleSheet } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Card } from '@Components/ui/Card';
import { Icon, type IconName } from '@Components/ui/Icon';
import type { ThemeColour } from '@Constants/theme';

interface Props {
  icon: IconName;
  tone: ThemeColour;
  value: string | number;
  /** Follows the value, outside its `testID`. */
  unit?: string;
  label: string;
  detail?: string | null;
  testID: string;
}

/** An icon and one large value. */
export function StatCard({ icon, tone, value, unit, label, detail, testID }: Props) {
  return (
    <Card accessible style={styles.card}>
      <Icon name={icon} size={24} tone={tone} />
      <AppText size="figure" strong maxScale={1.3}>
        <AppText size="figure" strong maxScale={1.3} testID={testID}>
          {value}
        </AppText>
        {unit && ` ${unit}`}
      </AppText>
      <AppText size="small" maxScale={1.4}>
        {label}
      </AppText>
      {detail ? (
        <AppText size="caption" tone="muted" maxScale={1.4}>
          {detail}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 2 } });
