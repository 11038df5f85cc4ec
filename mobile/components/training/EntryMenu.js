import { useTranslation } from 'react-i18next';

import { countDoneSets, listEntrySets } from '../../src/domain/training/draft';
import { setRestSeconds, swapEntry } from '../../src/domain/training/draftEdits';
import { createSubstituteTarget, listSubstitutes } from '../../src/domain/training/exercises';
import { useSheet } from '../../src/hooks/useSheet';
import { useTrainingMutation } from '../../src/hooks/useTraining';
import { useWorkoutEditor } from '../../src/hooks/useWorkoutEditor';
import { loadPlannedEntry } from '../../src/services/training/entryPlanning';
import { formatClock } from '../../src/utils/trainingText';
import OptionSheet from '../OptionSheet';
import ExercisePickerSheet from './ExercisePickerSheet';

const REST_OPTIONS_SECONDS = [0, 30, 45, 60, 75, 90, 120, 180, 300];

/** The sheet of actions for one exercise of a workout. */
const EntryMenu = ({ entry, onRemove, ...sheetProps }) => {
    const { t } = useTranslation();
    const { store, updateDraft, isLive } = useWorkoutEditor();
    const swapSheet = useSheet();
    const restSheet = useSheet();
    const { mutate: swapTarget } = useTrainingMutation(loadPlannedEntry, {
        onSuccess: (plannedEntry) =>
            updateDraft((draft) => swapEntry(draft, entry.id, plannedEntry)),
    });
    const { exerciseId, name, restSec } = entry?.target ?? {};

    const swapExercise = (exercise) => {
        const { draft } = store.getState();
        const sets = Math.max(1, entry.setIds.length - countDoneSets(listEntrySets(draft, entry)));
        const target = createSubstituteTarget({ ...entry.target, sets }, exercise);
        swapTarget({ target, loadMode: draft.loadMode });
    };

    const options = [
        // A swap replaces only sets that are not done, and a past workout has none.
        isLive && {
            value: swapSheet.open,
            icon: 'swap-horizontal',
            label: t('training.entry.swap'),
        },
        isLive && {
            value: restSheet.open,
            icon: 'timer-sand',
            label: t('training.entry.restTime'),
        },
        {
            value: onRemove,
            icon: 'trash-can-outline',
            label: t('training.entry.remove'),
            isDestructive: true,
        },
    ];

    return (
        <>
            <OptionSheet
                title={name}
                options={options.filter(Boolean)}
                onSelect={(runAction) => runAction()}
                {...sheetProps}
            />
            <ExercisePickerSheet
                title={t('training.entry.swapTitle', { name })}
                suggestions={listSubstitutes(exerciseId)}
                onSelect={swapExercise}
                {...swapSheet.props}
            />
            <OptionSheet
                title={t('training.entry.restTime')}
                options={REST_OPTIONS_SECONDS.map((value) => ({
                    value,
                    label: value === 0 ? t('training.entry.noRest') : formatClock(value),
                }))}
                value={restSec}
                onSelect={(value) => updateDraft((draft) => setRestSeconds(draft, entry.id, value))}
                {...restSheet.props}
            />
        </>
    );
};

export default EntryMenu;
