import { signOut } from '../../src/services/authentication';
import { exportData } from '../../src/services/dataTransfer/exportData';
import { deleteAccount, deleteLocalData } from '../../src/services/deletion';
import { scheduleNotice } from '../../src/services/notices/notices';
import { createMemberContext, signInAccount } from '../support/context';
import { createFilledContext, dumpDatabase, storeRow } from './support';

const dumpCurrentDatabase = ({ sessionStore }) =>
    dumpDatabase(sessionStore.getState().accountContext);

describe('deleting local data', () => {
    test('empties every table', async () => {
        const context = await createFilledContext();

        await deleteLocalData(context);

        expect(await dumpCurrentDatabase(context)).toEqual({});
    });

    test('removes export files', async () => {
        const context = await createMemberContext();
        await exportData(context);

        await deleteLocalData(context);

        expect(context.adapters.files.listPaths()).toEqual([]);
    });

    test('cancels scheduled notifications', async () => {
        const context = await createMemberContext();
        const timestamp = context.adapters.clock.getTime() + 60000;
        await scheduleNotice(context, {
            kind: 'restTimer',
            id: 'rest',
            title: 'Rest is over',
            timestamp,
        });

        await deleteLocalData(context);

        expect(context.adapters.notifications.listScheduled()).toEqual([]);
    });

    test('preserves a sharing revocation that has not reached the server', async () => {
        const context = await createMemberContext();
        const revocation = { connectionId: 'connection', category: 'sleep' };
        await storeRow(context, 'sharing_revocations', revocation);

        await deleteLocalData(context);

        expect(await dumpCurrentDatabase(context)).toEqual({ sharing_revocations: [revocation] });
    });
});

describe('deleting the account', () => {
    test('signs out', async () => {
        const context = await createMemberContext();

        await deleteAccount(context, { deletesLocalData: false });

        expect(context.sessionStore.getState().status).toBe('signedOut');
    });

    test.each([true, false])(
        'with deletesLocalData %s, decides whether the database is removed',
        async (deletesLocalData) => {
            const context = await createMemberContext();

            await deleteAccount(context, { deletesLocalData });

            expect(
                await context.adapters.databaseFiles.hasDatabase(`${context.accountId}.sqlite`),
            ).toBe(!deletesLocalData);
        },
    );

    test('offline, leaves the data on the phone', async () => {
        const context = await createMemberContext({ device: { isOnline: false } });

        await expect(deleteAccount(context, { deletesLocalData: true })).rejects.toMatchObject({
            code: 'offline',
        });

        expect(await dumpCurrentDatabase(context)).toHaveProperty('profile');
    });
});

test('a second account on the phone has none of the rows of the first', async () => {
    const firstContext = await createFilledContext();
    await signOut(firstContext);

    expect(await dumpDatabase(await signInAccount(firstContext.adapters))).toEqual({});
});
