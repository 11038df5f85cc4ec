import { getDayNumber, getWeekNumber } from '../domain/training/programme';
import { i18n } from '../i18n';
import { formatNumber } from './format';
import { joinDetails } from './trainingText';

export const formatProgrammeTitle = ({ title }) =>
    title.trim() || i18n.t('programmeBuilder.untitled');

/** '4 weeks · 12 workouts'. */
export const formatProgrammeLength = (weekCount, workoutCount) =>
    joinDetails(
        i18n.t('training.weeks', { count: weekCount }),
        i18n.t('programmeBuilder.workouts', { count: workoutCount }),
    );

/** 'Week 2, day 3'. */
export const formatDayPosition = (dayIndex) =>
    i18n.t('programmeBuilder.dayPosition', {
        weekNumber: getWeekNumber(dayIndex),
        dayNumber: getDayNumber(dayIndex),
    });

/** Returns undefined without a `violation`. */
export const formatViolation = (violation) =>
    violation &&
    i18n.t(`programmeBuilder.violations.${violation.code}`, {
        ...violation,
        max: violation.max && formatNumber(violation.max),
    });

/** As `formatViolation`, after the day and the exercise that the violation is in. */
export const formatLocatedViolation = (violation) =>
    violation?.dayIndex === undefined
        ? formatViolation(violation)
        : i18n.t('programmeBuilder.locatedViolation', {
              location: joinDetails(formatDayPosition(violation.dayIndex), violation.exerciseName),
              text: formatViolation(violation),
          });
