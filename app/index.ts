import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/services/crashReports';
import { startStores } from './src/store/start';

startCrashReports();
startStores();
registerRootComponent(App);
