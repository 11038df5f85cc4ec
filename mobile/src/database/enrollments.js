import { selectRows, upsertRows } from './sql';

const JSON_COLUMNS = ['outcomes', 'activePeriods', 'programme'];

const convertJsonColumns = (row, convertValue) => ({
    ...row,
    ...Object.fromEntries(JSON_COLUMNS.map((column) => [column, convertValue(row[column])])),
});

/** The most recently changed enrollment comes first. */
const selectEnrollments = async (executor, condition, parameters) => {
    const rows = await selectRows(
        executor,
        `SELECT * FROM enrollments WHERE ${condition} ORDER BY updatedOn DESC, startedOn DESC, id`,
        parameters,
    );
    return rows.map((row) => convertJsonColumns(row, JSON.parse));
};

export const getEnrollment = async (executor, enrollmentId) =>
    (await selectEnrollments(executor, 'id = ?', [enrollmentId]))[0] ?? null;

export const listActiveEnrollments = (executor) => selectEnrollments(executor, "state = 'active'");

export const getActiveEnrollment = async (executor) =>
    (await listActiveEnrollments(executor))[0] ?? null;

export const listPausedEnrollments = (executor) => selectEnrollments(executor, "state = 'paused'");

/** The enrollments that may have been active on a date from `firstDate` to `lastDate`. */
export const listEnrollmentsBetween = (executor, firstDate, lastDate) =>
    selectEnrollments(executor, "startedOn <= ? AND (state = 'active' OR updatedOn >= ?)", [
        lastDate,
        firstDate,
    ]);

export const upsertEnrollments = (transaction, enrollments) =>
    upsertRows(
        transaction,
        'enrollments',
        enrollments.map((enrollment) => convertJsonColumns(enrollment, JSON.stringify)),
    );
