import { registerRootComponent } from 'expo';

import { topUpInBackground } from '@Services/Alarms/backgroundTopUp';
import { planner } from '@Stores/planner';

import { App } from './App';

topUpInBackground(() => planner().catchUp());
registerRootComponent(App);
