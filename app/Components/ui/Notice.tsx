import { View } from 'react-native';

import { useAnnouncement } from '@Hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

/** An error or a warning beside what it is about. It is spoken when it appears. */
export function Notice({ text, tone = 'danger' }: { text: string; tone?: 'danger' | 'warning' }) {
  useAnnouncement(text);
  return (
    <View role="alert" style={layout.row}>
      <Icon name="alert-circle" size={18} tone={tone} />
      <AppText size="small" tone={tone} maxScale={1.5}>
        {text}
      </AppText>
    </View>
  );
}
