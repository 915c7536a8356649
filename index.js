import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import {createDeviceServices} from '@device/createDeviceServices';
import {createEntryEvents} from '@device/entries/createEntryEvents';
import {registerQuickActions} from '@device/entries/quickActions';
import {App} from './App';
import {name as appName} from './app.json';

// Android delivers notification events without mounting a view, so the
// subscriptions start outside React.
const {onEntry, readLaunch} = createEntryEvents();

const services = createDeviceServices({
  // Inlined at bundle time by scripts/inlineBackendUrl.js.
  backendUrl: process.env.BACKEND_URL,
  onEntry,
});

const Root = () => {
  useEffect(() => {
    registerQuickActions();
    readLaunch();
  }, []);

  return <App services={services} />;
};

AppRegistry.registerComponent(appName, () => Root);
