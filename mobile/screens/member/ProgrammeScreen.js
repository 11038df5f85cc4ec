import { useTranslation } from 'react-i18next';

import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ActivateProgrammeButton from '../../components/training/ActivateProgrammeButton';
import ExerciseSheet from '../../components/training/ExerciseSheet';
import ProgrammeMenu from '../../components/training/ProgrammeMenu';
import ProgrammeOverview from '../../components/training/ProgrammeOverview';
import ProgrammeWeeks from '../../components/training/ProgrammeWeeks';
import { findOpenEnrollment } from '../../src/domain/training/enrollment';
import { useSheet } from '../../src/hooks/useSheet';
import { useExerciseSheet, useTrainingOverview } from '../../src/hooks/useTraining';

/** Previews and starts `route.params.programme`, whether it is bundled or from a trainer. */
const ProgrammeScreen = ({ route }) => {
    const { t } = useTranslation();
    const menuSheet = useSheet();
    const exerciseSheet = useExerciseSheet();
    const overviewQuery = useTrainingOverview();
    const overview = overviewQuery.data;
    const enrollment = overview && findOpenEnrollment(overview, route.params.programme.id);
    const programme = enrollment?.programme ?? route.params.programme;

    const header = (
        <ScreenHeader
            title={t(`training.programme.titles.${enrollment?.state ?? 'preview'}`)}
            trailing={
                enrollment && (
                    <IconButton
                        icon="dots-horizontal"
                        label={t('training.programme.options')}
                        onPress={menuSheet.open}
                    />
                )
            }
        />
    );
    const footer = overview && enrollment?.state !== 'active' && (
        <ActivateProgrammeButton programme={programme} pausedEnrollment={enrollment} />
    );

    return (
        <Screen header={header} footer={footer}>
            {overviewQuery.isLoadingError && <ErrorState query={overviewQuery} />}
            {overview && (
                <>
                    <ProgrammeOverview programme={programme} enrollment={enrollment} />
                    <ProgrammeWeeks
                        programme={programme}
                        enrollment={enrollment}
                        onExercisePress={exerciseSheet.open}
                    />
                </>
            )}
            {enrollment && <ProgrammeMenu enrollment={enrollment} {...menuSheet.props} />}
            <ExerciseSheet {...exerciseSheet.props} />
        </Screen>
    );
};

export default ProgrammeScreen;
