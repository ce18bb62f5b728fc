import './src/no-eval';
import { openOfflineNextTime } from './src/open-offline';
import { createServices } from './src/platform/services';
import { startApp } from './src/start';

startApp(createServices());
openOfflineNextTime();
