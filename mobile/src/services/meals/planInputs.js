import { getProfile } from '../../database/profile';
import { getMealPreferences } from '../../domain/meals/plan';
import { computeTargets } from '../../domain/nutrition';
import { getToday } from '../../utils/dates';

/** Returns all that planning may know about the member, or null without a profile. */
export const loadPlanInputs = async ({ adapters, database }) => {
    const profile = await getProfile(database);
    return (
        profile && {
            preferences: getMealPreferences(profile),
            targets: computeTargets(profile, getToday(adapters.clock)),
        }
    );
};
