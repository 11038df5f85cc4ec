import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../src/utils/dates';
import { formatDate, formatDuration, formatTime } from '../../src/utils/format';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const NapList = ({ naps }) => {
    const { t } = useTranslation();

    return (
        <RowGroup>
            {naps.map(({ start, end, utcOffset, endUtcOffset, asleepMinutes, isInNight }) => (
                <ListRow
                    key={start}
                    accessible
                    leading={<IconTile icon="power-sleep" color="sleep" size={40} />}
                    title={t(isInNight ? 'tracking.nap.inNight' : 'tracking.nap.title')}
                    subtitle={t('tracking.nap.times', {
                        weekday: formatDate(toLocalDate(start, utcOffset), 'ddd'),
                        start: formatTime(start, utcOffset),
                        end: formatTime(end, endUtcOffset),
                    })}
                    trailing={<AppText variant="button">{formatDuration(asleepMinutes)}</AppText>}
                />
            ))}
        </RowGroup>
    );
};

export default NapList;
