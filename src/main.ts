import './configure-zod';
import { createServices } from './adapters/create-services';
import { getServerUrl } from './adapters/server-url';
import { startApp } from './shell/start-app';

startApp(createServices({ databaseName: 'journal', serverUrl: getServerUrl() }));
