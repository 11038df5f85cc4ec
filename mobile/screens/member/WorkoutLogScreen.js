import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorState from '../../components/ErrorState';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import LogDetail from '../../components/training/LogDetail';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { useLogDetail, useTrainingMutation } from '../../src/hooks/useTraining';
import { deleteLog, saveLog } from '../../src/services/training/history';
import { formatDate } from '../../src/utils/format';
import { joinDetails } from '../../src/utils/trainingText';

const WorkoutLogScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const deleteSheet = useSheet();
    const query = useLogDetail(route.params.logId);
    const log = query.data?.log;
    const restoreMutation = useTrainingMutation(saveLog);
    const deleteMutation = useTrainingMutation(deleteLog, {
        onSuccess: (_result, deletedLog) => {
            navigation.goBack();
            showToast(t('training.delete.done'), {
                onUndo: () => restoreMutation.mutate(deletedLog),
            });
        },
    });

    const editAction = log && {
        title: t('common.actions.edit'),
        onPress: () => navigation.navigate('WorkoutLogEdit', { date: log.date, log }),
    };

    return (
        <Screen header={<ScreenHeader title={t('training.log.title')} action={editAction} />}>
            {query.isLoadingError && <ErrorState query={query} />}
            {log && (
                <>
                    <PageTitle
                        title={log.title}
                        text={joinDetails(
                            formatDate(log.date, 'dddd D MMMM YYYY'),
                            log.isLighter && t('training.lighter'),
                        )}
                    />
                    <LogDetail {...query.data} />
                    <Button
                        variant="dangerText"
                        title={t('training.delete.action')}
                        onPress={deleteSheet.open}
                    />
                </>
            )}
            <ConfirmSheet
                title={t('training.delete.title')}
                text={t('training.delete.text')}
                confirmTitle={t('common.actions.delete')}
                isDestructive
                onConfirm={() => deleteMutation.mutate(log)}
                {...deleteSheet.props}
            />
        </Screen>
    );
};

export default WorkoutLogScreen;
