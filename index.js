import {AppRegistry} from 'react-native';
import {createPhonePorts} from '@/native/createPhonePorts';
import {createServices} from '@/services/createServices';
import {App} from './App';
import {name as appName} from './app.json';

const services = createServices(createPhonePorts());

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
