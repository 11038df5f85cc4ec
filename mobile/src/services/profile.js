import { upsertProfile } from '../database/profile';
import { upsertSettings } from '../database/settings';
import { runTransaction } from '../database/sql';
import { savePreferences } from './preferences';
import { invalidateQueries } from './queryInvalidation';

export const saveProfile = async (context, { profile, units }) => {
    await runTransaction(context.database, async (transaction) => {
        await upsertProfile(transaction, profile);
        await upsertSettings(transaction, { units });
    });
    await invalidateQueries(context, 'profile', 'settings');
};

/** The marker lies outside the database, so deleting local data does not restart onboarding. */
export const completeOnboarding = async (context, profileAndUnits) => {
    await saveProfile(context, profileAndUnits);
    const { onboardedAccountIds } = context.preferencesStore.getState();
    await savePreferences(context, {
        onboardedAccountIds: [...onboardedAccountIds, context.accountId],
    });
};
