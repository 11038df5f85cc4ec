import { createAccountRoutes } from './accountRoutes';
import { createChatRoutes } from './chatRoutes';
import { createCoachingRoutes } from './coachingRoutes';
import { createMealRoutes } from './mealRoutes';
import { createPremiumRoutes } from './premiumRoutes';

/** Each factory takes the fake server and returns handlers by 'METHOD /openapi/{path}'. */
export const ROUTE_FACTORIES = [
    createAccountRoutes,
    createChatRoutes,
    createCoachingRoutes,
    createMealRoutes,
    createPremiumRoutes,
];
