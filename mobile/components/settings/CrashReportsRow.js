import { useTranslation } from 'react-i18next';

import { usePreference } from '../../src/hooks/usePreference';
import { useServiceMutation } from '../../src/hooks/useService';
import { savePreferences } from '../../src/services/preferences';
import ToggleRow from '../ToggleRow';

const CrashReportsRow = () => {
    const { t } = useTranslation();
    const isEnabled = usePreference('isCrashReportingEnabled');
    const saving = useServiceMutation(savePreferences);

    return (
        <ToggleRow
            icon="bug-outline"
            title={t('notices.crashReports.title')}
            subtitle={t('notices.crashReports.text')}
            isOn={isEnabled}
            onChange={(isCrashReportingEnabled) => saving.mutate({ isCrashReportingEnabled })}
        />
    );
};

export default CrashReportsRow;
