import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ExerciseBrowser from '../../components/training/ExerciseBrowser';
import ExerciseSheet from '../../components/training/ExerciseSheet';
import { useExerciseSheet } from '../../src/hooks/useTraining';

const ExercisesScreen = ({ route }) => {
    const { t } = useTranslation();
    const exerciseSheet = useExerciseSheet();

    return (
        <Screen header={<ScreenHeader title={t('training.library.title')} />}>
            <ExerciseBrowser
                onSelect={({ id, name }) => exerciseSheet.open({ exerciseId: id, name })}
            />
            <ExerciseSheet initialTab={route.params?.initialTab} {...exerciseSheet.props} />
        </Screen>
    );
};

export default ExercisesScreen;
