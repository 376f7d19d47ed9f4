import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createSessionController } from './src/redux/session-controller';
import { createNativeServices } from './src/services/native-services';

const services = createNativeServices();
// Android mounts `Root` again when it recreates the activity. A controller per mount
// would leave two stores writing one draft.
const controller = createSessionController(services);

function Root() {
  return createElement(App, { services, controller });
}

AppRegistry.registerComponent(appName, () => Root);
