import { useTranslation } from 'react-i18next';

import { useIsNoticeEnabled } from '../../src/hooks/useNotices';
import { useServiceMutation } from '../../src/hooks/useService';
import { setNoticeEnabled } from '../../src/services/notices/notices';
import IconTile from '../IconTile';
import ToggleRow from '../ToggleRow';

const ICONS_BY_KIND = {
    recoveryReady: { icon: 'heart-pulse', color: 'heart' },
    batteryLow: { icon: 'battery-low', color: 'warning' },
    syncOverdue: { icon: 'sync-alert', color: 'info' },
    coaching: { icon: 'chat-outline', color: 'brand' },
    restTimer: { icon: 'timer-outline', color: 'positive' },
    workoutReminder: { icon: 'dumbbell', color: 'activity' },
};

const NoticeKindRow = ({ kind }) => {
    const { t } = useTranslation();
    const isOn = useIsNoticeEnabled(kind);
    const saving = useServiceMutation(setNoticeEnabled);

    return (
        <ToggleRow
            leading={<IconTile size={40} {...ICONS_BY_KIND[kind]} />}
            title={t(`notices.kinds.${kind}.title`)}
            subtitle={t(`notices.kinds.${kind}.text`)}
            isOn={isOn}
            onChange={(isEnabled) => saving.mutate({ kind, isEnabled })}
        />
    );
};

export default NoticeKindRow;
