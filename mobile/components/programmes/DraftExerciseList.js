import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertTargetToDraft } from '../../src/domain/programmes/programmeDraft';
import {
    moveExercise,
    removeExercise,
    substituteExercise,
    updateDay,
    updateExercise,
} from '../../src/domain/programmes/programmeEdits';
import { MAX_EXERCISE_COUNT } from '../../src/domain/training/programme';
import { createDefaultTarget, listSubstitutes } from '../../src/domain/training/exercises';
import { useSheet } from '../../src/hooks/useSheet';
import Banner from '../Banner';
import Button from '../Button';
import EmptyState from '../EmptyState';
import RowGroup from '../RowGroup';
import ExercisePickerSheet from '../training/ExercisePickerSheet';
import DraftExerciseRow from './DraftExerciseRow';

/** Edits the exercises of `day`. One at a time is expanded to show its fields. */
const DraftExerciseList = ({ editor, day: { dayIndex, title, exercises } }) => {
    const { t } = useTranslation();
    const addSheet = useSheet();
    const swapSheet = useSheet();
    const [expandedIndex, setExpandedIndex] = useState(null);
    const addAction = { icon: 'plus', title: t('training.entry.add'), onPress: addSheet.open };

    const changeDay = (changes) =>
        editor.updateDraft((draft) => updateDay(draft, dayIndex, changes));
    const addRow = (libraryExercise) => {
        changeDay({
            title: title || t('programmeBuilder.workout.defaultTitle'),
            exercises: [...exercises, convertTargetToDraft(createDefaultTarget(libraryExercise))],
        });
        setExpandedIndex(exercises.length);
    };
    const moveRow = (index, targetIndex) => {
        changeDay({ exercises: moveExercise(exercises, index, targetIndex) });
        setExpandedIndex(targetIndex);
    };
    const removeRow = (index) => {
        editor.updateDraftWithUndo(
            (draft) => updateDay(draft, dayIndex, { exercises: removeExercise(exercises, index) }),
            t('training.entry.removed', { name: exercises[index].name }),
        );
        setExpandedIndex(null);
    };

    const renderRow = (exercise, index) => (
        <DraftExerciseRow
            key={index}
            exercise={exercise}
            isExpanded={index === expandedIndex}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
            onChange={(changes) =>
                changeDay({ exercises: updateExercise(exercises, index, changes) })
            }
            actions={{
                moveUp: index > 0 ? () => moveRow(index, index - 1) : undefined,
                moveDown:
                    index < exercises.length - 1 ? () => moveRow(index, index + 1) : undefined,
                swap: swapSheet.open,
                remove: () => removeRow(index),
            }}
        />
    );

    return (
        <>
            {exercises.length === 0 ? (
                <EmptyState
                    icon="dumbbell"
                    title={t('training.entry.empty.title')}
                    text={t('programmeBuilder.workout.emptyText')}
                    action={addAction}
                />
            ) : (
                <>
                    <RowGroup>{exercises.map(renderRow)}</RowGroup>
                    {exercises.length < MAX_EXERCISE_COUNT ? (
                        <Button variant="secondary" {...addAction} />
                    ) : (
                        <Banner
                            icon="information-outline"
                            color="info"
                            text={t('programmeBuilder.workout.full', { max: MAX_EXERCISE_COUNT })}
                        />
                    )}
                </>
            )}
            <ExercisePickerSheet title={addAction.title} onSelect={addRow} {...addSheet.props} />
            <ExercisePickerSheet
                title={t('training.entry.swap')}
                suggestions={listSubstitutes(exercises[expandedIndex]?.exerciseId)}
                onSelect={(libraryExercise) =>
                    changeDay({
                        exercises: substituteExercise(exercises, expandedIndex, libraryExercise),
                    })
                }
                {...swapSheet.props}
            />
        </>
    );
};

export default DraftExerciseList;
