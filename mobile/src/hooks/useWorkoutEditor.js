import { createContext, useContext, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { countDoneSets, listSets, validateDraft } from '../domain/training/draft';
import { markAllSetsDone, openEntry } from '../domain/training/draftEdits';
import { updateWorkout } from '../services/training/workoutSession';
import { getWorkoutStore } from '../stores/workoutStore';
import { formatError } from '../utils/format';
import { useAppContext } from './useAppContext';
import { useToast } from './useToast';

/**
 * @typedef {object} WorkoutEditor
 * @property {import('zustand').StoreApi<{draft: object}>} store
 * @property {(editDraft: (draft: object, now: number) => object) => void} updateDraft
 * @property {boolean} isLive False for a past workout, which has no timers and no checkboxes.
 */

export const WorkoutEditorContext = createContext(null);

/** @returns {WorkoutEditor} */
export const useWorkoutEditor = () => useContext(WorkoutEditorContext);

/** Re-renders only when the shallow result of `selectValue(draft)` changes. */
export const useDraftValue = (selectValue) =>
    useStore(
        useWorkoutEditor().store,
        useShallow(({ draft }) => selectValue(draft)),
    );

/** Edits the workout in progress, and saves every change. */
export const useLiveEditor = () => {
    const context = useAppContext();
    return useMemo(
        () => ({
            store: getWorkoutStore(context),
            updateDraft: (editDraft) => updateWorkout(context, editDraft),
            isLive: true,
        }),
        [context],
    );
};

/** Edits a past workout in memory. Every set that it lists counts as done. */
export const useLogEditor = (createInitialDraft) => {
    const [editor] = useState(() => {
        const store = createStore(() => ({ draft: createInitialDraft() }));
        const updateDraft = (editDraft) =>
            store.setState(({ draft }) => ({ draft: markAllSetsDone(editDraft(draft)) }));
        return { store, updateDraft, isLive: false };
    });
    return editor;
};

/** Returns a function that tells whether the draft can be saved, and shows the cause if not. */
export const useDraftValidation = ({ store, updateDraft }) => {
    const showToast = useToast();
    return () => {
        const error = validateDraft(store.getState().draft);
        if (error?.details.entryId) {
            updateDraft((draft) => openEntry(draft, error.details.entryId));
        }
        if (error) {
            showToast(formatError(error, 'training'), { tone: 'error' });
        }
        return error === null;
    };
};

/** The set counts of `storedDraft`, or of its newer version in the workout store. */
export const useWorkoutProgress = (storedDraft) =>
    useStore(
        getWorkoutStore(useAppContext()),
        useShallow(({ draft }) => {
            const sets = listSets(draft?.id === storedDraft.id ? draft : storedDraft);
            return { doneCount: countDoneSets(sets), count: sets.length };
        }),
    );
