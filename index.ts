import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { DEFAULT_SERVER_ADDRESS } from './src/config/env';
import { nativeDevice } from './src/device/native/nativeDevice';

registerRootComponent(() =>
  createElement(App, { device: nativeDevice, defaultServerAddress: DEFAULT_SERVER_ADDRESS }),
);
