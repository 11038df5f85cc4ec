import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findExercise } from '../../src/content/exerciseLibrary';
import { listMuscles, listSubstitutes } from '../../src/domain/training/exercises';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import EmptyState from '../EmptyState';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SegmentedControl from '../SegmentedControl';
import ExerciseHistory from './ExerciseHistory';
import MuscleMap from './MuscleMap';

const ExerciseGuide = ({ exerciseId }) => {
    const { t } = useTranslation();
    const exercise = findExercise(exerciseId);

    if (!exercise) {
        return (
            <EmptyState
                icon="account-heart-outline"
                title={t('training.exercise.unknown.title')}
                text={t('training.exercise.unknown.text')}
            />
        );
    }
    const substituteNames = listSubstitutes(exerciseId).map(({ name }) => name);
    return (
        <>
            <MuscleMap muscles={listMuscles([exerciseId])} />
            {exercise.cues.map((cue, index) => (
                <View key={cue} style={styles.cue}>
                    <IconTile size={26}>
                        <AppText variant="captionStrong" color="brand" maxFontSizeMultiplier={1.3}>
                            {index + 1}
                        </AppText>
                    </IconTile>
                    <AppText style={styles.cueText}>{cue}</AppText>
                </View>
            ))}
            <RowGroup isPlain>
                <ListRow
                    icon="dumbbell"
                    title={t('training.exercise.equipment')}
                    subtitle={t(`training.equipment.${exercise.equipment}`)}
                />
                <ListRow
                    icon="swap-horizontal"
                    title={t('training.exercise.substitutes')}
                    subtitle={substituteNames.join(', ')}
                />
            </RowGroup>
        </>
    );
};

const TAB_CONTENTS = { guide: ExerciseGuide, history: ExerciseHistory };

const ExerciseTabs = ({ exerciseId, initialTab }) => {
    const { t } = useTranslation();
    const [tab, setTab] = useState(initialTab);
    const options = Object.keys(TAB_CONTENTS).map((value) => ({
        value,
        label: t(`training.exercise.tabs.${value}`),
    }));
    const TabContent = TAB_CONTENTS[tab];

    return (
        <>
            <SegmentedControl
                label={t('training.exercise.tabs.label')}
                options={options}
                value={tab}
                onChange={setTab}
            />
            <TabContent exerciseId={exerciseId} />
        </>
    );
};

/** Takes the props of `useExerciseSheet`. `initialTab` is 'guide' or 'history'. */
const ExerciseSheet = ({ exerciseId, name, initialTab = 'guide', ...sheetProps }) => (
    <BottomSheet isFullHeight title={name} {...sheetProps}>
        <ExerciseTabs exerciseId={exerciseId} initialTab={initialTab} />
    </BottomSheet>
);

const styles = StyleSheet.create({
    cue: { flexDirection: 'row', gap: 10 },
    cueText: { flex: 1, marginTop: 2 },
});

export default ExerciseSheet;
