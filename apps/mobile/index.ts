import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createAppStore } from '@msd/state';

import { App } from './src/App';
import { platform } from './src/platform';

void preventAutoHideAsync();
const store = createAppStore(platform);

registerRootComponent(() => createElement(App, { store }));
