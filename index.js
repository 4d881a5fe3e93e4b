import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app';
import { createAndroidDependencies } from './src/shared/platform/android';

const dependencies = createAndroidDependencies();

function AndroidApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => AndroidApp);
