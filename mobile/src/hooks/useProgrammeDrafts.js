import { useStore } from 'zustand';

import { listTrainerProgrammes } from '../database/trainerProgrammes';
import { openProgrammeDraft, updateProgrammeDraft } from '../services/programmes/programmeDrafts';
import { getProgrammeStore } from '../stores/programmeStore';
import { useAppContext } from './useAppContext';
import { useServiceMutation, useServiceQuery } from './useService';
import { useToast } from './useToast';

export const useTrainerProgrammes = () =>
    useServiceQuery(['training', 'trainerProgrammes'], ({ database }) =>
        listTrainerProgrammes(database),
    );

/** Returns `openDraft(programmeId, onOpened)`. `onOpened` gets the draft. */
export const useOpenProgrammeDraft = () => {
    const { mutate } = useServiceMutation(openProgrammeDraft);
    return (programmeId, onOpened) => mutate(programmeId, { onSuccess: onOpened });
};

/** Edits an open draft, and saves every change. */
export const useProgrammeEditor = (programmeId) => {
    const context = useAppContext();
    const showToast = useToast();
    const store = getProgrammeStore(context);
    const draft = useStore(store, ({ drafts }) => drafts[programmeId]);
    const hasSaveFailed = useStore(store, ({ saveFailures }) => Boolean(saveFailures[programmeId]));

    const updateDraft = (editDraft) => {
        // Undo restores the whole draft, so an earlier toast would discard this edit.
        context.toastStore.setState({ toast: null });
        updateProgrammeDraft(context, programmeId, editDraft);
    };
    const updateDraftWithUndo = (editDraft, toastText) => {
        updateDraft(editDraft);
        showToast(toastText, { onUndo: () => updateDraft(() => draft) });
    };
    const retrySave = () => updateDraft((currentDraft) => currentDraft);

    return { draft, hasSaveFailed, updateDraft, updateDraftWithUndo, retrySave };
};
