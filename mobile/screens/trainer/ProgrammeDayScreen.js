import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import DayMenu from '../../components/programmes/DayMenu';
import DraftExerciseList from '../../components/programmes/DraftExerciseList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import TextField from '../../components/TextField';
import SaveFailureBanner from '../../components/training/SaveFailureBanner';
import { convertDraftToTarget } from '../../src/domain/programmes/programmeDraft';
import { getDraftDay, isRestDay, updateDay } from '../../src/domain/programmes/programmeEdits';
import { listDayViolations } from '../../src/domain/programmes/programmeValidation';
import { estimateMinutes } from '../../src/domain/training/programme';
import { useProgrammeEditor } from '../../src/hooks/useProgrammeDrafts';
import { useSheet } from '../../src/hooks/useSheet';
import { formatDayPosition, formatViolation } from '../../src/utils/programmeText';
import { joinDetails } from '../../src/utils/trainingText';

/** Edits the workout at `route.params.dayIndex` of the open draft `route.params.programmeId`. */
const ProgrammeDayScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { programmeId, dayIndex } = route.params;
    const editor = useProgrammeEditor(programmeId);
    const menuSheet = useSheet();
    const day = getDraftDay(editor.draft, dayIndex);
    const hasExercises = day.exercises.length > 0;
    const violations = isRestDay(day) ? [] : listDayViolations(day);
    const summary = joinDetails(
        t('programmeBuilder.exercises', { count: day.exercises.length }),
        !violations.some(({ exerciseName }) => exerciseName) &&
            t('programmeBuilder.workout.estimate', {
                minutes: estimateMinutes({ exercises: day.exercises.map(convertDraftToTarget) }),
            }),
    );

    const header = (
        <ScreenHeader
            title={formatDayPosition(dayIndex)}
            trailing={
                !isRestDay(day) && (
                    <IconButton
                        icon="dots-horizontal"
                        label={t('programmeBuilder.workout.options')}
                        onPress={menuSheet.open}
                    />
                )
            }
        />
    );
    const footer = (
        <>
            {editor.hasSaveFailed && <SaveFailureBanner onRetry={editor.retrySave} />}
            {hasExercises && (
                <Button title={t('common.actions.done')} onPress={() => navigation.goBack()} />
            )}
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <TextField
                label={t('training.log.name')}
                placeholder={t('programmeBuilder.workout.titlePlaceholder')}
                error={formatViolation(violations.find(({ field }) => field === 'title'))}
                value={day.title}
                onChangeText={(title) =>
                    editor.updateDraft((draft) => updateDay(draft, dayIndex, { title }))
                }
            />
            {hasExercises && <SectionHeader title={summary} />}
            <DraftExerciseList editor={editor} day={day} />
            <DayMenu editor={editor} dayIndex={dayIndex} {...menuSheet.props} />
        </Screen>
    );
};

export default ProgrammeDayScreen;
