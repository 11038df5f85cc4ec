import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../src/domain/units';
import { usePreference } from '../../src/hooks/usePreference';
import { useServiceMutation } from '../../src/hooks/useService';
import { useStepGoal, useUnits } from '../../src/hooks/useSettings';
import { useSheet } from '../../src/hooks/useSheet';
import { savePreferences } from '../../src/services/preferences';
import { saveSettings } from '../../src/services/settings';
import { formatNumber } from '../../src/utils/format';
import StepGoalSheet from '../activity/StepGoalSheet';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import ChoiceRow from './ChoiceRow';
import RemindersRow from './RemindersRow';

const APPEARANCES = [
    { value: 'system', icon: 'theme-light-dark' },
    { value: 'light', icon: 'white-balance-sunny' },
    { value: 'dark', icon: 'weather-night' },
];

const UnitsRow = () => {
    const { t } = useTranslation();
    const saving = useServiceMutation(saveSettings);
    const options = UNIT_SYSTEMS.map((value) => ({
        value,
        label: t(`profile.units.${value}`),
        description: t(`settings.units.${value}`),
    }));

    return (
        <ChoiceRow
            icon="ruler"
            title={t('profile.fields.units')}
            options={options}
            value={useUnits()}
            onSelect={(units) => saving.mutate({ units })}
        />
    );
};

const StepGoalRow = () => {
    const { t } = useTranslation();
    const sheet = useSheet();

    return (
        <>
            <ListRow
                icon="shoe-print"
                title={t('settings.stepGoal')}
                value={formatNumber(useStepGoal())}
                onPress={sheet.open}
            />
            <StepGoalSheet {...sheet.props} />
        </>
    );
};

const AppearanceRow = () => {
    const { t } = useTranslation();
    const saving = useServiceMutation(savePreferences);
    const options = APPEARANCES.map((option) => ({
        ...option,
        label: t(`settings.appearance.${option.value}`),
    }));

    return (
        <ChoiceRow
            icon="theme-light-dark"
            title={t('settings.appearance.title')}
            options={options}
            value={usePreference('appearance')}
            onSelect={(appearance) => saving.mutate({ appearance })}
        />
    );
};

const PreferenceRows = ({ isMember }) => {
    const { t } = useTranslation();

    return (
        <RowGroup label={t('settings.preferences')}>
            {isMember && <UnitsRow />}
            {isMember && <StepGoalRow />}
            <AppearanceRow />
            <RemindersRow />
        </RowGroup>
    );
};

export default PreferenceRows;
