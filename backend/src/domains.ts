import { accountRoutes } from './accounts/routes';
import { attemptRoutes } from './attempts/routes';
import { bankRoutes } from './bank/routes';
import { bookRoutes } from './books/routes';
import { editorRoutes } from './editor/routes';
import { generatorRoutes } from './generator/routes';
import type { Api } from './http/api';
import { systemRoutes } from './http/systemRoutes';
import { reportRoutes } from './reports/routes';
import { importRoutes } from './importing/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';
import { tournamentRoutes } from './tournaments/routes';

export const domains: ((api: Api, services: Services) => void | Promise<void>)[] = [
  systemRoutes,
  bankRoutes,
  accountRoutes,
  attemptRoutes,
  syncRoutes,
  generatorRoutes,
  bookRoutes,
  tournamentRoutes,
  editorRoutes,
  reportRoutes,
  importRoutes,
];
