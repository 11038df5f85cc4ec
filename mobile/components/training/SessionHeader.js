import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countDoneSets, listSets, suggestDurationMin } from '../../src/domain/training/draft';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useCloseThenRun } from '../../src/hooks/useCloseThenRun';
import { useSheet } from '../../src/hooks/useSheet';
import { useTrainingMutation } from '../../src/hooks/useTraining';
import {
    useDraftValidation,
    useDraftValue,
    useWorkoutEditor,
} from '../../src/hooks/useWorkoutEditor';
import { finishWorkout } from '../../src/services/training/workoutSession';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ScreenHeader from '../ScreenHeader';
import EffortFields, { parseEffort } from './EffortFields';

/** The title of the workout in progress, with Finish and the sheet that it opens. */
const SessionHeader = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clock } = useAppContext().adapters;
    const editor = useWorkoutEditor();
    const checkDraft = useDraftValidation(editor);
    const sheet = useSheet();
    const { closeThenRun, onHidden } = useCloseThenRun(sheet.close);
    const title = useDraftValue((draft) => draft.title);
    const openSetCount = useDraftValue(
        (draft) => listSets(draft).length - countDoneSets(listSets(draft)),
    );
    const { control, formState, handleSubmit, reset } = useForm({
        mode: 'onChange',
        defaultValues: { rpe: null, duration: '' },
    });
    const hasEdits = Object.keys(formState.dirtyFields).length > 0;
    const { mutate, isPending } = useTrainingMutation(finishWorkout, {
        onSuccess: (result) => navigation.replace('WorkoutSummary', result),
    });

    const openFinishSheet = () => {
        if (checkDraft()) {
            const durationMin = suggestDurationMin(editor.store.getState().draft, clock.getTime());
            reset({ rpe: null, duration: String(durationMin) }, { keepDirtyValues: hasEdits });
            sheet.open();
        }
    };

    const submitEffort = handleSubmit((values) => closeThenRun(() => mutate(parseEffort(values))));

    return (
        <>
            <ScreenHeader
                title={title}
                backIcon="chevron-down"
                backLabel={t('training.session.minimise')}
                action={{
                    title: t('training.finish.action'),
                    isDisabled: isPending,
                    onPress: openFinishSheet,
                }}
            />
            <BottomSheet
                title={t('training.finish.title')}
                text={openSetCount > 0 && t('training.finish.openSets', { count: openSetCount })}
                footer={<Button title={t('training.finish.save')} onPress={submitEffort} />}
                onHidden={onHidden}
                {...sheet.props}
            >
                <EffortFields control={control} />
            </BottomSheet>
        </>
    );
};

export default SessionHeader;
