import { accountsRouter } from './accounts';
import { adPageRouter } from './ad-page';
import { alertsRouter } from './alerts';
import { catalogueRouter } from './catalogue';
import { citiesRouter } from './cities';
import { favoritesRouter } from './favorites';
import { healthRouter } from './health';
import { importsRouter } from './imports';
import { photosRouter } from './photos';
import { plansRouter } from './plans';
import { referenceRouter } from './reference';
import { reportsRouter } from './reports';
import type { Router } from './router';
import { searchRouter } from './search';
import { vehiclesRouter } from './vehicles';

export const ROUTERS: Router[] = [
  healthRouter,
  citiesRouter,
  catalogueRouter,
  referenceRouter,
  searchRouter,
  vehiclesRouter,
  photosRouter,
  adPageRouter,
  accountsRouter,
  favoritesRouter,
  plansRouter,
  importsRouter,
  reportsRouter,
  alertsRouter,
];
