import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFakeServices } from './createFakeServices';
import { createDevControls } from './devControls';
import { DevRoot } from './DevRoot';
import { forwardBrowserKeys } from './forwardBrowserKeys';
import { stubSystemSettings } from './stubSystemSettings';
import { suppressEmulatedMouseEvents } from './suppressEmulatedMouseEvents';

const services = createFakeServices();
const controls = createDevControls(services);
Object.assign(globalThis, { citricDev: controls });

controls.attachDevice();
forwardBrowserKeys(services.keyboardInput);
stubSystemSettings();
suppressEmulatedMouseEvents();

registerRootComponent(() => createElement(DevRoot, { controls }));
