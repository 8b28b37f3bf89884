import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '@Hooks/useTheme';
import type { StackRoutes } from '@Types/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export function useNavigationTheme() {
  const { name, background } = useTheme();
  return useMemo(() => {
    const base = name === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background, card: background } };
  }, [name, background]);
}
