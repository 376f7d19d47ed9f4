import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native-services';

const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
