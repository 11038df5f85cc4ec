import { upsertProfile } from '../database/profile';
import { upsertSettings } from '../database/settings';
import { runTransaction } from '../database/sql';
import { recordProfileWeight } from '../database/weightEntries';
import { getToday } from '../utils/dates';
import { renameAccount } from './authentication';
import { savePreferences } from './preferences';
import { invalidateQueries } from './queryInvalidation';

export const saveProfile = async (context, { profile: { weightKg, ...profile }, units }) => {
    await runTransaction(context.database, async (transaction) => {
        await upsertProfile(transaction, profile);
        await recordProfileWeight(transaction, weightKg, getToday(context.adapters.clock));
        await upsertSettings(transaction, { units });
    });
    await invalidateQueries(context, 'profile', 'settings');
};

/** The profile is saved first, so it is stored even if the name cannot reach the server. */
export const saveProfileAndName = async (context, { displayName, ...profileAndUnits }) => {
    await saveProfile(context, profileAndUnits);
    if (displayName.trim() !== context.sessionStore.getState().account.displayName) {
        await renameAccount(context, displayName);
    }
};

/** The marker lies outside the database, so deleting local data does not restart onboarding. */
export const completeOnboarding = async (context, profileAndUnits) => {
    await saveProfile(context, profileAndUnits);
    const { onboardedAccountIds } = context.preferencesStore.getState();
    await savePreferences(context, {
        onboardedAccountIds: [...onboardedAccountIds, context.accountId],
    });
};
