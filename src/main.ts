import './configure-zod';
import { createServices } from './adapters/create-services';
import { installOfflineCache } from './adapters/offline-cache';
import { getServerUrl } from './adapters/server-url';
import { startApp } from './shell/start-app';

startApp(createServices({ databaseName: 'journal', serverUrl: getServerUrl() }));
installOfflineCache();
