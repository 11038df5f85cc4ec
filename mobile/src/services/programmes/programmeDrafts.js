import { v4 as createUuid } from 'uuid';

import {
    deleteTrainerProgramme,
    getTrainerProgramme,
    upsertTrainerProgramme,
} from '../../database/trainerProgrammes';
import { createProgrammeDraft } from '../../domain/programmes/programmeDraft';
import { i18n } from '../../i18n';
import { getProgrammeStore } from '../../stores/programmeStore';
import { AppError } from '../../utils/errors';
import { formatProgrammeTitle } from '../../utils/programmeText';
import { runTrainingTransaction } from '../training/trainingTransaction';

const setStoreEntry = (context, mapName, programmeId, value) =>
    getProgrammeStore(context).setState((state) => ({
        [mapName]: { ...state[mapName], [programmeId]: value },
    }));

const getOpenDraft = (context, programmeId) =>
    getProgrammeStore(context).getState().drafts[programmeId];

const addTimestamp = ({ adapters }, draft) => ({ ...draft, updatedAt: adapters.clock.getTime() });

export const saveProgrammeDraft = (context, draft) =>
    runTrainingTransaction(context, (transaction) => upsertTrainerProgramme(transaction, draft));

/** Loads a saved programme into the programme store, and returns its draft. */
export const openProgrammeDraft = async (context, programmeId) => {
    const draft =
        getOpenDraft(context, programmeId) ??
        (await getTrainerProgramme(context.database, programmeId));
    if (!draft) {
        throw new AppError('not_found', 'programmeId is not a saved programme');
    }
    setStoreEntry(context, 'drafts', programmeId, draft);
    return draft;
};

/** Opens a copy of `programme` and returns its id. It is not saved until its first edit. */
export const openNewProgrammeDraft = (context, programme) => {
    const draft = createProgrammeDraft(createUuid(), programme);
    setStoreEntry(context, 'drafts', draft.id, addTimestamp(context, draft));
    return draft.id;
};

/**
 * Applies `editDraft(draft)` to an open draft at once, and then saves it. Never rejects: after a
 * failure the store keeps the changes, and the next save writes them.
 */
export const updateProgrammeDraft = async (context, programmeId, editDraft) => {
    const draft = addTimestamp(context, editDraft(getOpenDraft(context, programmeId)));
    setStoreEntry(context, 'drafts', programmeId, draft);
    const hasSaveFailed = await saveProgrammeDraft(context, draft).then(
        () => false,
        () => true,
    );
    setStoreEntry(context, 'saveFailures', programmeId, hasSaveFailed);
};

export const duplicateProgrammeDraft = async (context, programmeId) => {
    const draft = await openProgrammeDraft(context, programmeId);
    const title = i18n.t('programmeBuilder.copyTitle', { title: formatProgrammeTitle(draft) });
    await saveProgrammeDraft(context, addTimestamp(context, { ...draft, id: createUuid(), title }));
};

/** Returns the deleted draft, which `saveProgrammeDraft` restores. */
export const deleteProgrammeDraft = async (context, programmeId) => {
    const draft = await openProgrammeDraft(context, programmeId);
    await runTrainingTransaction(context, (transaction) =>
        deleteTrainerProgramme(transaction, programmeId),
    );
    setStoreEntry(context, 'drafts', programmeId, undefined);
    return draft;
};
