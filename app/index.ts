import './src/no-eval';
import { createServices } from './src/platform/services';
import { prepareForOffline } from './src/prepare-for-offline';
import { startApp } from './src/start';

prepareForOffline(startApp(createServices()));
