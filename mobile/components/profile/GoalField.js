import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GOALS } from '../../src/domain/profile';
import OptionCards from '../OptionCards';

export const GOAL_APPEARANCES = {
    lose_fat: { icon: 'fire', color: 'activity' },
    build_strength: { icon: 'dumbbell', color: 'brand' },
    endurance: { icon: 'run-fast', color: 'info' },
    general_health: { icon: 'heart-outline', color: 'heart' },
};

const GoalField = () => {
    const { t } = useTranslation();
    const { field } = useController({ name: 'goal' });
    const options = GOALS.map((goal) => ({
        ...GOAL_APPEARANCES[goal],
        value: goal,
        label: t(`profile.goals.${goal}.label`),
        description: t(`profile.goals.${goal}.description`),
    }));

    return (
        <OptionCards
            label={t('profile.fields.goal')}
            options={options}
            value={field.value}
            onChange={field.onChange}
        />
    );
};

export default GoalField;
