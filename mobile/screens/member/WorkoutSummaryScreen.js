import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ConcentricCircles from '../../components/ConcentricCircles';
import ErrorState from '../../components/ErrorState';
import IconTile from '../../components/IconTile';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import LogDetail from '../../components/training/LogDetail';
import { useLogDetail } from '../../src/hooks/useTraining';

const WorkoutSummaryScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { logId, completedEnrollmentId: enrollmentId } = route.params;
    const query = useLogDetail(logId);

    const footer = enrollmentId ? (
        <Button
            title={t('common.actions.continue')}
            onPress={() => navigation.replace('ProgrammeComplete', { enrollmentId })}
        />
    ) : (
        <Button title={t('common.actions.done')} onPress={() => navigation.goBack()} />
    );

    return (
        <Screen footer={footer}>
            <ConcentricCircles size={132} color="positive">
                <IconTile icon="check-bold" color="positive" size={52} />
            </ConcentricCircles>
            <PageTitle
                title={t('training.finish.saved')}
                text={query.data?.log.title}
                align="center"
            />
            {query.isLoadingError && <ErrorState query={query} />}
            {query.data && <LogDetail {...query.data} />}
        </Screen>
    );
};

export default WorkoutSummaryScreen;
