import { NOTICE_KINDS, getNoticeSettingName } from '../services/notices/noticeKinds';
import { useSetting } from './useSettings';

export const useIsNoticeEnabled = (kind) =>
    useSetting(getNoticeSettingName(kind), NOTICE_KINDS[kind].isOnByDefault);
