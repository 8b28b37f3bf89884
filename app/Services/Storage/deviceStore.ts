import { createMMKV } from 'react-native-mmkv';

export const deviceStore = createMMKV({ id: 'planner' });
