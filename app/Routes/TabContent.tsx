import { useNavigationState } from '@react-navigation/native';
import { Activity, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@Components/ui/layout';
import { TabShownContext } from '@Hooks/useIsTabShown';

/** These cost most to build. Today is all rows, and Settings is small. */
const KEPT_TABS = ['Calendar', 'Analytics'];

/**
 * A kept tab is drawn while the app is idle, and follows no store while it is hidden, so a tick
 * costs it nothing. It is paused just after it is left, once it has dropped its rows.
 */
export function TabContent({ name, children }: { name: string; children: ReactNode }) {
  const isShown = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  const wasShown = useDeferredValue(isShown);
  if (!KEPT_TABS.includes(name)) return isShown ? children : null;
  return (
    <View style={isShown ? layout.fill : styles.hidden}>
      <TabShownContext value={isShown}>
        <Activity mode={isShown || wasShown ? 'visible' : 'hidden'}>{children}</Activity>
      </TabShownContext>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
