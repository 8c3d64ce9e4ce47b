import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { DEFAULT_SERVER_ADDRESS } from '../src/config/env';

import { serveBarcodeDecoderLocally } from './browser/barcodeDecoder';
import { browserDevice } from './browser/browserDevice';
import './browser/coveredScreens.css';

// `?server=` lets one build of the app talk to any test server.
const defaultServerAddress =
  new URLSearchParams(location.search).get('server') ?? DEFAULT_SERVER_ADDRESS;

serveBarcodeDecoderLocally();
registerRootComponent(() => createElement(App, { device: browserDevice, defaultServerAddress }));
