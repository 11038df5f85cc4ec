import { createAccountRoutes } from './accountRoutes';

/** Each factory takes the fake server and returns handlers by 'METHOD /openapi/{path}'. */
export const ROUTE_FACTORIES = [createAccountRoutes];
