import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listEntrySets } from '../../src/domain/training/draft';
import {
    addEntry,
    removeEntry,
    removeSet,
    restoreEntry,
} from '../../src/domain/training/draftEdits';
import { MAX_EXERCISE_COUNT } from '../../src/domain/training/programme';
import { useUnits } from '../../src/hooks/useSettings';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { useExerciseSheet, useTrainingMutation } from '../../src/hooks/useTraining';
import { useDraftValue, useWorkoutEditor } from '../../src/hooks/useWorkoutEditor';
import { loadAddedEntry } from '../../src/services/training/entryPlanning';
import Button from '../Button';
import EmptyState from '../EmptyState';
import CollapsedEntries from './CollapsedEntries';
import EntryCard from './EntryCard';
import EntryMenu from './EntryMenu';
import ExercisePickerSheet from './ExercisePickerSheet';
import ExerciseSheet from './ExerciseSheet';

/** The exercises of the draft in `WorkoutEditorContext`, one of them expanded. */
const EntryList = () => {
    const { t } = useTranslation();
    const units = useUnits();
    const showToast = useToast();
    const pickerSheet = useSheet();
    const menuSheet = useSheet();
    const exerciseSheet = useExerciseSheet();
    // A timer can expand the next exercise while the menu is open, so the menu keeps its own.
    const [menuEntry, setMenuEntry] = useState(null);
    const { store, updateDraft } = useWorkoutEditor();
    const [draftId, entries, openEntryId, loadMode] = useDraftValue((draft) => [
        draft.id,
        draft.entries,
        draft.openEntryId,
        draft.loadMode,
    ]);
    const { mutate: addExercise } = useTrainingMutation(loadAddedEntry, {
        onSuccess: (plannedEntry) => updateDraft((draft) => addEntry(draft, plannedEntry)),
    });
    const openIndex = entries.findIndex(({ id }) => id === openEntryId);
    const entry = entries[openIndex];

    const offerUndo = (text, entryId) =>
        showToast(text, {
            onUndo: () =>
                updateDraft((draft) =>
                    draft.id === draftId ? restoreEntry(draft, entries, entryId) : draft,
                ),
        });

    const handleRemoveSet = () => {
        if (listEntrySets(store.getState().draft, entry).every(({ isDone }) => isDone)) {
            offerUndo(t('training.entry.setRemoved'), entry.id);
        }
        updateDraft((draft) => removeSet(draft, entry.id));
    };

    const handleRemoveEntry = () => {
        offerUndo(t('training.entry.removed', { name: menuEntry.target.name }), menuEntry.id);
        updateDraft((draft) => removeEntry(draft, menuEntry.id));
    };

    const openMenu = () => {
        setMenuEntry(entry);
        menuSheet.open();
    };

    return (
        <>
            {entry ? (
                <>
                    <CollapsedEntries entries={entries.slice(0, openIndex)} units={units} />
                    <EntryCard
                        key={entry.id}
                        entry={entry}
                        units={units}
                        onInfoPress={() => exerciseSheet.open(entry.target)}
                        onMenuPress={openMenu}
                        onRemoveSet={handleRemoveSet}
                    />
                    <CollapsedEntries entries={entries.slice(openIndex + 1)} units={units} />
                </>
            ) : (
                <EmptyState
                    icon="dumbbell"
                    title={t('training.entry.empty.title')}
                    text={t('training.entry.empty.text')}
                />
            )}
            <Button
                variant={entry ? 'secondary' : 'primary'}
                isSmall
                icon="plus"
                title={t('training.entry.add')}
                isDisabled={entries.length >= MAX_EXERCISE_COUNT}
                onPress={pickerSheet.open}
            />
            <ExercisePickerSheet
                title={t('training.entry.add')}
                onSelect={(exercise) => addExercise({ exercise, loadMode })}
                {...pickerSheet.props}
            />
            <EntryMenu entry={menuEntry} onRemove={handleRemoveEntry} {...menuSheet.props} />
            <ExerciseSheet {...exerciseSheet.props} />
        </>
    );
};

export default EntryList;
