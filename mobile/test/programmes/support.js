import { seedTrainerProgramme } from '../../dev/sampleData/trainerProgrammes';
import { getTrainerProgramme, listTrainerProgrammes } from '../../src/database/trainerProgrammes';
import { convertDraftToPayload } from '../../src/domain/programmes/programmeDraft';
import { createConversation } from '../support/chat';
import { openTab, renderApp } from '../support/renderApp';

export const SQUAT = {
    exerciseId: 'back-squat',
    name: 'Back squat',
    sets: 3,
    reps: 8,
    restSec: 120,
};
export const PLANK = { exerciseId: 'plank', name: 'Plank', sets: 3, seconds: 45, restSec: 30 };

export const PROGRAMME = {
    title: 'Spring block',
    goal: 'build_strength',
    weeks: 3,
    lighterWeeks: [],
    days: [
        { dayIndex: 0, title: 'Legs and core', exercises: [SQUAT, PLANK] },
        { dayIndex: 16, title: 'Final test', exercises: [SQUAT] },
    ],
};

export const openProgrammesTab = async (adapters) => {
    await renderApp(adapters);
    await openTab('Programmes');
};

/** The Programmes tab of a trainer who coaches Alex Brandt and has saved `programmes`. */
export const renderTrainerProgrammes = async (programmes = [PROGRAMME], conversationOptions) => {
    const conversation = await createConversation({ role: 'trainer', ...conversationOptions });
    for (const programme of programmes) {
        await seedTrainerProgramme(conversation.context, programme);
    }
    await openProgrammesTab(conversation.adapters);
    return conversation;
};

/** The most recently changed comes first. */
export const listSavedPayloads = async ({ database }) =>
    Promise.all(
        (await listTrainerProgrammes(database)).map(async ({ id }) =>
            convertDraftToPayload(await getTrainerProgramme(database, id)),
        ),
    );
