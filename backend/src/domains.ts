import { bankRoutes } from './bank/routes';
import type { Api } from './http/api';
import { systemRoutes } from './http/systemRoutes';
import type { Services } from './services';

export const domains: ((api: Api, services: Services) => void | Promise<void>)[] = [
  systemRoutes,
  bankRoutes,
];
