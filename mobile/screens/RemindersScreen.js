import { useTranslation } from 'react-i18next';

import AppText from '../components/AppText';
import ExactAlarmBanner from '../components/notices/ExactAlarmBanner';
import NoticeKindRow from '../components/notices/NoticeKindRow';
import NoticePermissionCard from '../components/notices/NoticePermissionCard';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import WorkoutReminderRow from '../components/training/WorkoutReminderRow';
import { useAppContext } from '../src/hooks/useAppContext';
import { useIsNoticeEnabled } from '../src/hooks/useNotices';

const MemberGroups = () => {
    const { t } = useTranslation();
    const hasWorkoutReminder = useIsNoticeEnabled('workoutReminder');

    return (
        <>
            <RowGroup label={t('notices.groups.ring')}>
                <NoticeKindRow kind="recoveryReady" />
                <NoticeKindRow kind="batteryLow" />
                <NoticeKindRow kind="syncOverdue" />
            </RowGroup>
            <RowGroup label={t('notices.groups.training')}>
                <NoticeKindRow kind="workoutReminder" />
                {hasWorkoutReminder && <WorkoutReminderRow />}
                <NoticeKindRow kind="restTimer" />
            </RowGroup>
            <ExactAlarmBanner />
        </>
    );
};

const RemindersScreen = () => {
    const { t } = useTranslation();
    const { role } = useAppContext();

    return (
        <Screen header={<ScreenHeader title={t('notices.title')} />}>
            <NoticePermissionCard />
            {role === 'member' && <MemberGroups />}
            <RowGroup label={t('notices.groups.coaching')}>
                <NoticeKindRow kind="coaching" />
            </RowGroup>
            <AppText variant="detail" color="textMedium">
                {t(`notices.footnotes.${role}`)}
            </AppText>
        </Screen>
    );
};

export default RemindersScreen;
