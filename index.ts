import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

// The app and the AUv3 run the same bundle, and each loads only its own root: the plugin must not
// open the app's database or audio output, and Android has none of the plugin's native modules.
/* eslint-disable @typescript-eslint/no-require-imports */

type AppModule = typeof import('./App');
type AppServicesModule = typeof import('./services/native/createNativeServices');
type PluginModule = typeof import('./PluginRoot');
type PluginServicesModule = typeof import('./services/native/createPluginServices');

/** Android can recreate its activity within one runtime, and the services must exist only once. */
let appElement: ReactElement | undefined;

function getAppElement(): ReactElement {
  const { App }: AppModule = require('./App');
  const {
    createNativeServices,
  }: AppServicesModule = require('./services/native/createNativeServices');
  appElement ??= createElement(App, { services: createNativeServices() });
  return appElement;
}

function createPluginElement({ instanceId }: { readonly instanceId: string }): ReactElement {
  const { PluginRoot }: PluginModule = require('./PluginRoot');
  const {
    createPluginServices,
  }: PluginServicesModule = require('./services/native/createPluginServices');
  return createElement(PluginRoot, { createServices: () => createPluginServices(instanceId) });
}

registerRootComponent(getAppElement);
AppRegistry.registerComponent('plugin', () => createPluginElement);
