import '../../../src/configure-zod';
import { createLocalPurchaseClient } from '../../../dev/stand-ins/local-purchase-client';
import { createServices } from '../../../src/adapters/create-services';
import { startApp } from '../../../src/shell/start-app';

const services = createServices({ databaseName: 'journal', serverUrl: window.location.origin });

startApp({ ...services, purchaseClient: createLocalPurchaseClient(localStorage) });
