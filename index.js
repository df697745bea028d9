import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/components/App';
import { errorReports } from './src/utils/platform/errorReports';
import { handleBackgroundPushes } from './src/utils/platform/push/background';

errorReports.start();
handleBackgroundPushes();
AppRegistry.registerComponent(name, () => App);
