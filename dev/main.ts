import { createServices } from '../src/adapters/create-services';
import { startApp } from '../src/shell/start-app';
import { createDemoServices } from './demo/demo-services';
import { createLocalPurchaseClient } from './stand-ins/local-purchase-client';

const DEV_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8787';

const services = process.env.EXPO_PUBLIC_DEMO
  ? createDemoServices()
  : createServices({ databaseName: 'journal-dev', serverUrl: DEV_SERVER_URL });

startApp({ ...services, purchaseClient: createLocalPurchaseClient(services.persistence.keyValueStore) });
