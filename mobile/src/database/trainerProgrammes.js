import { listScheduledDays } from '../domain/programmes/programmeDraft';
import { selectRow, selectRows, upsertRows } from './sql';

/** Summaries without `days`. The most recently changed comes first. */
export const listTrainerProgrammes = (executor) =>
    selectRows(
        executor,
        `SELECT id, title, goal, weeks, workoutCount
         FROM trainer_programmes ORDER BY updatedAt DESC, rowid DESC`,
    );

export const getTrainerProgramme = async (executor, programmeId) => {
    const row = await selectRow(
        executor,
        `SELECT id, title, goal, weeks, lighterWeeks, updatedAt, days
         FROM trainer_programmes WHERE id = ?`,
        [programmeId],
    );
    return (
        row && { ...row, lighterWeeks: JSON.parse(row.lighterWeeks), days: JSON.parse(row.days) }
    );
};

export const upsertTrainerProgramme = (transaction, draft) =>
    upsertRows(transaction, 'trainer_programmes', [
        {
            ...draft,
            lighterWeeks: JSON.stringify(draft.lighterWeeks),
            workoutCount: listScheduledDays(draft).length,
            days: JSON.stringify(draft.days),
        },
    ]);

export const deleteTrainerProgramme = (transaction, programmeId) =>
    transaction.execute('DELETE FROM trainer_programmes WHERE id = ?', [programmeId]);
