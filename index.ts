import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';

import { topUpInBackground } from '@Services/Alarms/backgroundTopUp';
import { planner } from '@Stores/planner';

import { App, LockScreenApp } from './App';

topUpInBackground(() => planner().catchUp());
AppRegistry.registerComponent('alarm', () => LockScreenApp);
registerRootComponent(App);
