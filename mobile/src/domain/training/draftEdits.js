import { v4 as createUuid } from 'uuid';

import { findEntry, findEntryOfSet, indexSets, listEntrySets, listSets } from './draft';

export const updateSet = (draft, setId, changes) => ({
    ...draft,
    sets: { ...draft.sets, [setId]: { ...draft.sets[setId], ...changes } },
});

export const openEntry = (draft, entryId) => ({ ...draft, openEntryId: entryId });

/** Later sets without a weight inherit this one's, so a first workout needs it typed only once. */
export const markSetDone = (draft, setId) => {
    const { weightText, weightUnits } = draft.sets[setId];
    const entry = findEntryOfSet(draft, setId);
    const filledSets = listEntrySets(draft, entry)
        .slice(entry.setIds.indexOf(setId) + 1)
        .filter((set) => !set.isDone && set.weightText === '')
        .map((set) => ({ ...set, weightText, weightUnits }));
    return updateSet({ ...draft, sets: { ...draft.sets, ...indexSets(filledSets) } }, setId, {
        isDone: true,
    });
};

export const markAllSetsDone = (draft) =>
    listSets(draft)
        .filter(({ isDone }) => !isDone)
        .reduce((result, { id }) => updateSet(result, id, { isDone: true }), draft);

/** Removed sets stay in `draft.sets`, for `restoreEntry`. */
const replaceEntries = (draft, entries, newSets = []) => {
    const updatedDraft = { ...draft, entries, sets: { ...draft.sets, ...indexSets(newSets) } };
    const { timer, openEntryId } = draft;
    return {
        ...updatedDraft,
        openEntryId: (findEntry(updatedDraft, openEntryId) ?? entries[0])?.id ?? null,
        timer: timer && findEntryOfSet(updatedDraft, timer.setId) ? timer : null,
    };
};

const replaceEntry = (draft, entryId, replacements, newSets) =>
    replaceEntries(
        draft,
        draft.entries.flatMap((entry) => (entry.id === entryId ? replacements : entry)),
        newSets,
    );

export const addSet = (draft, entryId) => {
    const entry = findEntry(draft, entryId);
    const set = {
        ...draft.sets[entry.setIds.at(-1)],
        id: createUuid(),
        isDone: false,
        previous: null,
    };
    return replaceEntry(draft, entryId, [{ ...entry, setIds: [...entry.setIds, set.id] }], [set]);
};

/** Removes the last set that is not completed, or else the last set. */
export const removeSet = (draft, entryId) => {
    const entry = findEntry(draft, entryId);
    const removedId =
        entry.setIds.findLast((setId) => !draft.sets[setId].isDone) ?? entry.setIds.at(-1);
    const setIds = entry.setIds.filter((setId) => setId !== removedId);
    return replaceEntry(draft, entryId, [{ ...entry, setIds }]);
};

export const setRestSeconds = (draft, entryId, restSec) => {
    const entry = findEntry(draft, entryId);
    return replaceEntry(draft, entryId, [{ ...entry, target: { ...entry.target, restSec } }]);
};

export const addEntry = (draft, { entry, sets }) =>
    openEntry(replaceEntries(draft, [...draft.entries, entry], sets), entry.id);

export const removeEntry = (draft, entryId) => replaceEntry(draft, entryId, []);

/** Undoes the removal of an entry or of one of its sets, and keeps whatever was added since. */
export const restoreEntry = (draft, previousEntries, entryId) => {
    const index = previousEntries.findIndex(({ id }) => id === entryId);
    const entry = findEntry(draft, entryId) ?? previousEntries[index];
    const setIds = [...new Set([...previousEntries[index].setIds, ...entry.setIds])];
    const entries = draft.entries.filter(({ id }) => id !== entryId);
    entries.splice(index, 0, { ...entry, setIds });
    return replaceEntries(draft, entries);
};

/** Completed sets stay with the exercise that they were done with. */
export const swapEntry = (draft, entryId, { entry, sets }) => {
    const oldEntry = findEntry(draft, entryId);
    const setIds = oldEntry.setIds.filter((setId) => draft.sets[setId].isDone);
    const replacements = setIds.length > 0 ? [{ ...oldEntry, setIds }, entry] : [entry];
    return openEntry(replaceEntry(draft, entryId, replacements, sets), entry.id);
};
