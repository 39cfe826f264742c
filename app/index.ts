import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/services/crashReports';
import { finishSignInWindow } from './src/services/providerSignIn';
import { startStores } from './src/store/start';

startCrashReports();
finishSignInWindow();
startStores();
registerRootComponent(App);
