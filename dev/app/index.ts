import { createServices } from '@cab/app/src/platform/services';
import { startApp } from '@cab/app/src/start';
import { simulatedGps } from './gps';

const services = createServices();
startApp({ ...services, gps: simulatedGps(services.serverUrl) });
