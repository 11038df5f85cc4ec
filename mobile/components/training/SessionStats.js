import { useTranslation } from 'react-i18next';

import {
    countDoneSets,
    getElapsedMs,
    listSets,
    parseDoneSets,
} from '../../src/domain/training/draft';
import { computeVolumeKg } from '../../src/domain/training/records';
import { useNow } from '../../src/hooks/useClock';
import { useUnits } from '../../src/hooks/useSettings';
import { useDraftValue } from '../../src/hooks/useWorkoutEditor';
import { SECOND_MS } from '../../src/utils/dates';
import { describeVolume, formatClock } from '../../src/utils/trainingText';
import StatRow from '../StatRow';

/** Renders a bare string, for use inside a Text. */
const ElapsedTime = () => {
    const now = useNow(SECOND_MS);
    const timing = useDraftValue(({ activeMs, lastSetAt }) => ({ activeMs, lastSetAt }));
    return formatClock(getElapsedMs(timing, now) / SECOND_MS);
};

const SessionStats = () => {
    const { t } = useTranslation();
    const units = useUnits();
    const [doneCount, setCount, volumeKg] = useDraftValue((draft) => {
        const sets = listSets(draft);
        return [countDoneSets(sets), sets.length, computeVolumeKg(parseDoneSets(sets))];
    });

    return (
        <StatRow
            stats={[
                { label: t('training.stats.time'), value: <ElapsedTime />, isTabular: true },
                { label: t('training.stats.sets'), value: doneCount, unit: `/ ${setCount}` },
                describeVolume(volumeKg, units),
            ]}
        />
    );
};

export default SessionStats;
