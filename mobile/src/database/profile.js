import { insertRows, selectRow, upsertRows } from './sql';

/** `weightKg` is that of the latest weight entry. */
export const getProfile = async (executor) => {
    const row = await selectRow(
        executor,
        `SELECT goal, heightCm, weightKg, birthYear, sex, activityLevel, dietPref, allergies
         FROM profile, (SELECT weightKg FROM weight_entries ORDER BY date DESC LIMIT 1)`,
    );
    return row && { ...row, allergies: JSON.parse(row.allergies) };
};

export const upsertProfile = (transaction, profile) =>
    upsertRows(transaction, 'profile', [
        { ...profile, id: 1, allergies: JSON.stringify(profile.allergies) },
    ]);

/** Takes rows as they are stored. A stored profile stays, and gains the allergies that it lacks. */
export const mergeProfileRows = (transaction, rows) =>
    insertRows(
        transaction,
        'profile',
        rows,
        `ON CONFLICT DO UPDATE SET allergies = (
            SELECT json_group_array(DISTINCT value)
            FROM (SELECT value FROM json_each(profile.allergies)
                  UNION ALL SELECT value FROM json_each(excluded.allergies)))`,
    );
