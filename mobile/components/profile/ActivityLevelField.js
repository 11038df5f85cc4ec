import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ACTIVITY_LEVELS } from '../../src/domain/profile';
import OptionCards from '../OptionCards';

const LEVEL_APPEARANCES = {
    1: { icon: 'sofa-outline', color: 'sleep' },
    2: { icon: 'walk', color: 'info' },
    3: { icon: 'bike', color: 'positive' },
    4: { icon: 'weight-lifter', color: 'activity' },
};

const ActivityLevelField = () => {
    const { t } = useTranslation();
    const { field } = useController({ name: 'activityLevel' });
    const options = ACTIVITY_LEVELS.map((level) => ({
        ...LEVEL_APPEARANCES[level],
        value: level,
        label: t(`profile.activityLevels.${level}.label`),
        description: t(`profile.activityLevels.${level}.description`),
    }));

    return (
        <OptionCards
            label={t('profile.fields.activityLevel')}
            options={options}
            value={field.value}
            onChange={field.onChange}
        />
    );
};

export default ActivityLevelField;
