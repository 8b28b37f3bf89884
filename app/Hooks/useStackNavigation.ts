import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackRoutes } from '@Types/routes';

export const useStackNavigation = useNavigation<NativeStackNavigationProp<StackRoutes>>;
