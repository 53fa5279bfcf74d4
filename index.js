import './src/diagnostics/reportUncaught';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import './src/device/notificationEvents';

AppRegistry.registerComponent(appName, () => App);
