import { useQuery } from '@tanstack/react-query';

import { NOTICE_KINDS, isKindEnabled } from '../services/notices/noticeKinds';
import { getNoticePermission } from '../services/notices/notices';
import { getSettingsQuery } from '../services/settings';
import { useAppContext } from './useAppContext';
import { useServiceQuery } from './useService';

const useEnabledKinds = () => {
    const context = useAppContext();
    const { data: settings = {} } = useQuery(getSettingsQuery(context));
    return Object.keys(NOTICE_KINDS).filter(
        (kind) => NOTICE_KINDS[kind].roles.includes(context.role) && isKindEnabled(settings, kind),
    );
};

export const useIsNoticeEnabled = (kind) => useEnabledKinds().includes(kind);

/** Is 'granted' while loading, so that no warning flashes. */
export const useNoticePermission = () =>
    useServiceQuery(['noticeAccess', 'permission'], getNoticePermission).data ?? 'granted';

export const useEnabledNoticeCount = () => {
    const enabledKinds = useEnabledKinds();
    return useNoticePermission() === 'granted' ? enabledKinds.length : 0;
};
