// expo-file-system needs a standard URL, and React Native's has no setters.
import 'react-native-url-polyfill/auto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createDeviceServices } from './device';

const services = createDeviceServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
