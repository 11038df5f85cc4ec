import { deleteAccountRecords } from '../api/account';
import { insertRows, runTransaction, selectRows } from '../database/sql';
import { deleteAccountDatabase, openAccountDatabase } from './accountDatabase';
import { savePreferences } from './preferences';
import { getEntitlementKey } from './premium/entitlement';
import { closeSession, runWithClosedDatabase } from './session';

/** Replaces the database and its key, so that no deleted page stays readable. */
export const deleteLocalData = async (context) => {
    const { accountId, adapters } = context;
    // A sharing toggle that was turned off offline must still reach the server.
    const revocations = await selectRows(context.database, 'SELECT * FROM sharing_revocations');
    await runWithClosedDatabase(context, async () => {
        await deleteAccountDatabase(adapters, accountId);
        const database = await openAccountDatabase(adapters, accountId);
        await runTransaction(database, (transaction) =>
            insertRows(transaction, 'sharing_revocations', revocations),
        );
        database.close();
    });
};

export const deleteAccount = async (context, { deletesLocalData }) => {
    const { accountId, adapters, api, preferencesStore } = context;
    await deleteAccountRecords(api);
    await closeSession(context);
    if (deletesLocalData) {
        await deleteAccountDatabase(adapters, accountId);
    }
    await savePreferences(context, {
        [getEntitlementKey(context)]: undefined,
        onboardedAccountIds: preferencesStore
            .getState()
            .onboardedAccountIds.filter((id) => id !== accountId),
    });
};
