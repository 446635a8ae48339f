import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = createPhoneServices();

function Thumbshell() {
  return createElement(App, { services });
}

AppRegistry.registerComponent('Thumbshell', () => Thumbshell);
