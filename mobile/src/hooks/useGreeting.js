import { useTranslation } from 'react-i18next';

import { getMinuteOfDay } from '../utils/dates';
import { getFirstName } from '../utils/format';
import { useAppContext } from './useAppContext';
import { useNow } from './useClock';
import { useAccount } from './useSession';

const getDayPeriod = (hour) => {
    if (hour < 4 || hour >= 18) {
        return 'evening';
    }
    return hour < 12 ? 'morning' : 'afternoon';
};

export const useGreeting = () => {
    const { t } = useTranslation();
    const { clock } = useAppContext().adapters;
    const { displayName } = useAccount();
    const hour = getMinuteOfDay(useNow(), clock.getUtcOffset()) / 60;
    return t(`common.greeting.${getDayPeriod(hour)}`, { name: getFirstName(displayName) });
};
