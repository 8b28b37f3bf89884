import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { CurvedBottomBarExpo } from 'react-native-curved-bottom-bar';
import { scale } from 'react-native-size-scaling';

import type { TabName } from '@Types/routes';

interface NavigatorProps {
  width: number;
  height: number;
  circleWidth: number;
  bgColor: string;
  borderTopLeftRight: boolean;
  /** The style of the view around the bar's shape. */
  shadowStyle: ViewStyle;
  screenOptions: BottomTabNavigationOptions;
  screenLayout: (props: { route: { name: string }; children: ReactNode }) => ReactElement;
  tabBar: (props: {
    routeName: TabName;
    selectedTab: TabName;
    navigate: (name: TabName) => void;
  }) => ReactNode;
  renderCircle: (props: { selectedTab: TabName }) => ReactNode;
  children: ReactNode;
}

/** The library's own types do not compile against this React Navigation. */
export const CurvedBar = CurvedBottomBarExpo as unknown as {
  Navigator: ComponentType<NavigatorProps>;
  Screen: ComponentType<{ name: TabName; position: 'LEFT' | 'RIGHT'; component: ComponentType }>;
};

/** The library scales its sizes by the screen's diagonal; this gives the size to ask it for. */
export const unscaled = (size: number): number => (size * 1000) / scale(1000);

/** The library keeps the circle between 50 and 60 before it scales it. */
export const circleSize = (wanted: number): number =>
  scale(Math.min(Math.max(unscaled(wanted), 50), 60));
