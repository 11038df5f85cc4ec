import { computeSum } from '../../utils/math';

const RANKED_FIELDS = ['weightKg', 'reps', 'seconds'];

/** Orders sets by weight, then reps, then seconds. A positive result means `first` is better. */
const compareSets = (first, second) =>
    RANKED_FIELDS.map((field) => (first[field] ?? 0) - (second[field] ?? 0)).find(Boolean) ?? 0;

export const findBestSet = (sets) =>
    sets.reduce((best, set) => (compareSets(set, best) > 0 ? set : best));

/** The first of weight, reps and seconds that `set` has. */
export const getLeadingField = (set) => RANKED_FIELDS.find((field) => set[field]);

export const listLogSets = ({ exercises }) => exercises.flatMap(({ sets }) => sets);

export const computeVolumeKg = (sets) =>
    computeSum(sets.map(({ weightKg, reps }) => (weightKg ?? 0) * (reps ?? 0)));

/** `previousBests` maps an exercise id to its best earlier set. A first attempt is no record. */
export const findRecords = (exercises, previousBests) =>
    [...previousBests].flatMap(([exerciseId, previousSet]) => {
        const entries = exercises.filter((exercise) => exercise.exerciseId === exerciseId);
        const set = findBestSet(listLogSets({ exercises: entries }));
        return previousSet && compareSets(set, previousSet) > 0
            ? [{ exerciseId, name: entries[0].name, set, previousSet }]
            : [];
    });
