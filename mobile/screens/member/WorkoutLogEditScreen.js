import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Card from '../../components/Card';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import EffortFields, { parseEffort } from '../../components/training/EffortFields';
import EntryList from '../../components/training/EntryList';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { createDraftFromLog, createPastDraft } from '../../src/domain/training/draft';
import { MAX_TITLE_LENGTH } from '../../src/domain/training/programme';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useUnits } from '../../src/hooks/useSettings';
import { useToast } from '../../src/hooks/useToast';
import { useTrainingMutation } from '../../src/hooks/useTraining';
import {
    WorkoutEditorContext,
    useDraftValidation,
    useLogEditor,
} from '../../src/hooks/useWorkoutEditor';
import { saveLogDraft } from '../../src/services/training/history';
import { formatDate } from '../../src/utils/format';

/** Edits `route.params.log`, or without one adds a workout on `route.params.date`. */
const WorkoutLogEditScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { date, log } = route.params;
    const { clock } = useAppContext().adapters;
    const units = useUnits();
    const showToast = useToast();
    const editor = useLogEditor(() =>
        log ? createDraftFromLog(log, units) : createPastDraft(date, clock),
    );
    const checkDraft = useDraftValidation(editor);
    const hasSetChanges = useStore(
        editor.store,
        ({ draft }) => draft.sets !== editor.store.getInitialState().draft.sets,
    );
    const {
        control,
        handleSubmit,
        formState: { isDirty },
    } = useForm({
        mode: 'onChange',
        defaultValues: {
            title: log?.title ?? t('training.ownWorkout'),
            rpe: log?.rpe ?? null,
            duration: String(log?.durationMin ?? ''),
        },
    });
    const { mutate, isPending, isSuccess } = useTrainingMutation(saveLogDraft);

    // Leaves in an effect, after the render that has switched the guard off.
    useEffect(() => {
        if (isSuccess) {
            navigation.goBack();
        }
    }, [isSuccess, navigation]);

    const submitLog = handleSubmit(
        ({ title, ...effort }) => {
            if (checkDraft()) {
                const draft = { ...editor.store.getState().draft, title: title.trim() };
                mutate({ draft, date, ...parseEffort(effort) });
            }
        },
        // The field with the error may be scrolled out of view.
        (errors) => showToast(Object.values(errors)[0].message, { tone: 'error' }),
    );

    const action = { title: t('common.actions.save'), isDisabled: isPending, onPress: submitLog };
    return (
        <WorkoutEditorContext value={editor}>
            <Screen header={<ScreenHeader title={formatDate(date)} action={action} />}>
                <FormField
                    control={control}
                    name="title"
                    label={t('training.log.name')}
                    maxLength={MAX_TITLE_LENGTH}
                    rules={{
                        validate: (text) => text.trim() !== '' || t('training.log.nameRequired'),
                    }}
                />
                <EntryList />
                <Card style={styles.effort}>
                    <EffortFields control={control} />
                </Card>
                <UnsavedChangesGuard hasChanges={(isDirty || hasSetChanges) && !isSuccess} />
            </Screen>
        </WorkoutEditorContext>
    );
};

const styles = StyleSheet.create({
    effort: { gap: 12 },
});

export default WorkoutLogEditScreen;
