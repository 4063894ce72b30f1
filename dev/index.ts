import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFakeServices } from './createFakeServices';
import { createDevControls } from './devControls';
import { DevRoot } from './DevRoot';
import { forwardBrowserKeys } from './forwardBrowserKeys';
import { stubSystemSettings } from './stubSystemSettings';

const services = createFakeServices();
const controls = createDevControls(services);
Object.assign(globalThis, { citricDev: controls });

controls.attachDevice();
forwardBrowserKeys(services.keyboardInput);
stubSystemSettings();

registerRootComponent(() => createElement(DevRoot, { controls }));
