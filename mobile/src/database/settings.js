import { selectRows, upsertRows } from './sql';

/** Returns the account's stored settings by name. A setting that was never changed is absent. */
export const getSettings = async (executor) => {
    const rows = await selectRows(executor, 'SELECT name, value FROM settings');
    return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
};

export const upsertSettings = (transaction, settings) =>
    upsertRows(
        transaction,
        'settings',
        Object.entries(settings).map(([name, value]) => ({ name, value: JSON.stringify(value) })),
    );
