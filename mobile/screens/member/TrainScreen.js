import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import MemberHeader from '../../components/MemberHeader';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import ActiveProgrammeHero from '../../components/training/ActiveProgrammeHero';
import PausedProgrammeCard from '../../components/training/PausedProgrammeCard';
import ProgrammeCatalogue from '../../components/training/ProgrammeCatalogue';
import SuggestedProgrammeHero from '../../components/training/SuggestedProgrammeHero';
import TodayWorkoutCard from '../../components/training/TodayWorkoutCard';
import { useStartWorkout, useTrainingOverview } from '../../src/hooks/useTraining';
import { startEmptyWorkout } from '../../src/services/training/workoutSession';

const TrainScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const scrollRef = useRef(null);
    const startOwnWorkout = useStartWorkout(startEmptyWorkout);
    const { data: overview } = useTrainingOverview();
    const { enrollment, pausedEnrollments = [], draft } = overview ?? {};
    const openProgramme = (programme) => navigation.navigate('Programme', { programme });

    // A programme or workout that was started further down appears at the top.
    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [enrollment?.id, draft?.id]);

    return (
        <Screen header={<MemberHeader title={t('common.tabs.Train')} />} scrollRef={scrollRef}>
            {enrollment && <ActiveProgrammeHero enrollment={enrollment} onOpen={openProgramme} />}
            {enrollment === null && pausedEnrollments.length === 0 && (
                <SuggestedProgrammeHero onOpen={openProgramme} />
            )}
            <TodayWorkoutCard isDetailed />
            {pausedEnrollments.map((pausedEnrollment) => (
                <PausedProgrammeCard
                    key={pausedEnrollment.id}
                    enrollment={pausedEnrollment}
                    onOpen={openProgramme}
                />
            ))}
            <SectionHeader
                title={t('training.catalogue.title')}
                action={{
                    title: t('training.history.title'),
                    onPress: () => navigation.navigate('WorkoutHistory'),
                }}
            />
            <ProgrammeCatalogue onOpen={openProgramme} />
            <SectionHeader title={t('training.own.title')} />
            <RowGroup>
                {!draft && (
                    <ListRow
                        leading={<IconTile icon="plus" />}
                        title={t('training.own.start')}
                        subtitle={t('training.own.text')}
                        onPress={() => startOwnWorkout()}
                    />
                )}
                <ListRow
                    leading={<IconTile icon="book-open-variant-outline" color="info" />}
                    title={t('training.library.title')}
                    subtitle={t('training.library.text')}
                    onPress={() => navigation.navigate('Exercises')}
                />
            </RowGroup>
        </Screen>
    );
};

export default TrainScreen;
