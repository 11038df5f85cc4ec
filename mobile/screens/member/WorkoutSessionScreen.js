import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ExactAlarmBanner from '../../components/notices/ExactAlarmBanner';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedControl from '../../components/SegmentedControl';
import EntryList from '../../components/training/EntryList';
import SaveFailureBanner from '../../components/training/SaveFailureBanner';
import SessionHeader from '../../components/training/SessionHeader';
import SessionStats from '../../components/training/SessionStats';
import TimerBar from '../../components/training/TimerBar';
import { UNIT_SYSTEMS } from '../../src/domain/units';
import { useServiceQuery } from '../../src/hooks/useService';
import { useUnits } from '../../src/hooks/useSettings';
import { useSheet } from '../../src/hooks/useSheet';
import { useTrainingMutation } from '../../src/hooks/useTraining';
import {
    WorkoutEditorContext,
    useDraftValue,
    useLiveEditor,
    useWorkoutEditor,
} from '../../src/hooks/useWorkoutEditor';
import { requestNoticePermission } from '../../src/services/notices/notices';
import { saveSettings } from '../../src/services/settings';
import {
    discardWorkout,
    openWorkout,
    saveWorkout,
} from '../../src/services/training/workoutSession';
import { formatWeightUnit } from '../../src/utils/trainingText';

const SessionOptions = ({ onDiscarded }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const discardSheet = useSheet();
    const settingsMutation = useTrainingMutation(saveSettings);
    const discardMutation = useTrainingMutation(discardWorkout, { onSuccess: onDiscarded });

    return (
        <View style={styles.options}>
            <SegmentedControl
                label={t('profile.fields.units')}
                options={UNIT_SYSTEMS.map((value) => ({ value, label: formatWeightUnit(value) }))}
                value={units}
                onChange={(value) => settingsMutation.mutate({ units: value })}
            />
            <View>
                <Button
                    variant="dangerText"
                    isSmall
                    title={t('training.discard.action')}
                    onPress={discardSheet.open}
                />
                <ConfirmSheet
                    title={t('training.discard.title')}
                    text={t('training.discard.text')}
                    confirmTitle={t('training.discard.confirm')}
                    isDestructive
                    onConfirm={discardMutation.mutate}
                    {...discardSheet.props}
                />
            </View>
        </View>
    );
};

const OpenSession = ({ navigation }) => {
    const { t } = useTranslation();
    const [timer, loadMode] = useDraftValue((draft) => [draft.timer, draft.loadMode]);
    const hasSaveFailed = useStore(useWorkoutEditor().store, (state) => state.hasSaveFailed);
    const { mutate: requestPermission } = useTrainingMutation(requestNoticePermission);
    const { mutate: retrySave } = useTrainingMutation(saveWorkout);

    useEffect(() => {
        requestPermission();
    }, [requestPermission]);

    const footer = (hasSaveFailed || timer) && (
        <>
            {hasSaveFailed && <SaveFailureBanner onRetry={retrySave} />}
            {timer && <TimerBar timer={timer} />}
        </>
    );

    return (
        <Screen header={<SessionHeader />} footer={footer}>
            <SessionStats />
            {loadMode !== 'increase' && (
                <Banner
                    icon="feather"
                    color="info"
                    title={t(`training.session.${loadMode}.title`)}
                    text={t(`training.session.${loadMode}.text`)}
                />
            )}
            <EntryList />
            <ExactAlarmBanner />
            <SessionOptions onDiscarded={() => navigation.goBack()} />
        </Screen>
    );
};

const WorkoutSessionScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const editor = useLiveEditor();
    // Outside the 'training' scope, so the sets stay on screen while Finish navigates away.
    const query = useServiceQuery(['workoutSession'], openWorkout);

    if (query.isFetchedAfterMount && query.isSuccess && query.data) {
        return (
            <WorkoutEditorContext value={editor}>
                <OpenSession navigation={navigation} />
            </WorkoutEditorContext>
        );
    }
    return (
        <Screen header={<ScreenHeader backIcon="chevron-down" />}>
            {query.isError && <ErrorState query={query} />}
            {query.isFetchedAfterMount && query.isSuccess && (
                <EmptyState
                    icon="dumbbell"
                    title={t('training.session.ended.title')}
                    text={t('training.session.ended.text')}
                    action={{
                        title: t('training.history.title'),
                        onPress: () => navigation.replace('WorkoutHistory'),
                    }}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    options: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});

export default WorkoutSessionScreen;
