import { HERO_GRADIENT } from './colors';

/** The `HeroCard` gradient of a programme, by its goal. */
export const GOAL_GRADIENTS = {
    lose_fat: ['#E0570F', '#B02E1B', '#5E1230'],
    build_strength: HERO_GRADIENT,
    endurance: ['#1578EC', '#1750C0', '#1B2472'],
    general_health: ['#0E9466', '#096B52', '#073B3C'],
};
