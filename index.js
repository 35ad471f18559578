import { registerRootComponent } from 'expo';
import App from './App';
import { defineBackgroundTask } from './src/state/notices/alerts/backgroundTask';

defineBackgroundTask();
registerRootComponent(App);
