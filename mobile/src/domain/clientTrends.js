// How a trainer reads a client's weekly summaries.

import { addWeeks, findWeek } from './weeklySummary';

export const TREND_WEEK_COUNT = 8;
export const CATEGORIES_BY_PRIORITY = ['recovery', 'sleep', 'workouts', 'activity'];

const MIN_COMPARABLE_DAY_COUNT = 3;

/** Each category's headline field, and the drop from the week before that flags a client. */
const HEADLINES = {
    recovery: { field: 'averageScore', largeDrop: 10 },
    sleep: { field: 'averageMinutes', largeDrop: 45 },
    workouts: { field: 'workoutCount', largeDrop: 2 },
    activity: { field: 'averageSteps', largeDrop: 3000 },
};

/** Null for a week without data. */
const getHeadline = (summaries, category, weekStart) => {
    const values = findWeek(summaries, weekStart)?.[category];
    return values?.dayCount > 0 ? values[HEADLINES[category].field] : null;
};

/** The difference from the week before, or null unless both weeks have data. */
export const computeChange = (summaries, category, weekStart) => {
    const value = getHeadline(summaries, category, weekStart);
    const previousValue = getHeadline(summaries, category, addWeeks(weekStart, -1));
    return value === null || previousValue === null ? null : value - previousValue;
};

/** The headline values of the weeks that end with `weekStart`, oldest first. */
export const listTrendValues = (summaries, category, weekStart) =>
    Array.from({ length: TREND_WEEK_COUNT }, (_, index) =>
        getHeadline(summaries, category, addWeeks(weekStart, index + 1 - TREND_WEEK_COUNT)),
    );

export const isLargeDrop = (category, change) => change <= -HEADLINES[category].largeDrop;

const findFlag = (summaries, category, currentWeekStart) => {
    // A count grows until its week ends, and an average of one or two days is noise.
    const isComparable = (weekStart) =>
        category === 'workouts'
            ? weekStart < currentWeekStart
            : findWeek(summaries, weekStart)?.[category]?.dayCount >= MIN_COMPARABLE_DAY_COUNT;
    const weekStart = [currentWeekStart, addWeeks(currentWeekStart, -1)].find(isComparable);
    if (!weekStart || !isComparable(addWeeks(weekStart, -1))) {
        return null;
    }
    const change = computeChange(summaries, category, weekStart);
    return change !== null && isLargeDrop(category, change)
        ? { category, weekStart, change, value: getHeadline(summaries, category, weekStart) }
        : null;
};

const assessClient = (connection, summaries, currentWeekStart) => {
    const categories = CATEGORIES_BY_PRIORITY.filter((category) => connection.sharing[category]);
    const flags = categories.map((category) => findFlag(summaries, category, currentWeekStart));
    const headlines = categories.map((category) => ({
        category,
        value:
            getHeadline(summaries, category, currentWeekStart) ??
            getHeadline(summaries, category, addWeeks(currentWeekStart, -1)),
    }));
    return {
        connection,
        isSharing: categories.length > 0,
        flag: flags.find(Boolean) ?? null,
        headlines: headlines.filter(({ value }) => value !== null),
    };
};

const groupByConnectionId = (summaries) => {
    const summariesById = {};
    for (const summary of summaries) {
        (summariesById[summary.connectionId] ??= []).push(summary);
    }
    return summariesById;
};

/** The active clients, flagged ones first, then by name. */
export const assessClients = (connections, summaries, currentWeekStart) => {
    const summariesById = groupByConnectionId(summaries);
    const collator = new Intl.Collator();
    return connections
        .filter(({ state }) => state === 'active')
        .map((connection) =>
            assessClient(connection, summariesById[connection.id] ?? [], currentWeekStart),
        )
        .sort(
            (first, second) =>
                Boolean(second.flag) - Boolean(first.flag) ||
                collator.compare(
                    first.connection.otherParty.displayName,
                    second.connection.otherParty.displayName,
                ),
        );
};
