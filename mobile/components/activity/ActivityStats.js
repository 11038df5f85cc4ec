import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IDLE_STEP_LIMIT } from '../../src/domain/activity';
import { formatNumber } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import StatRow from '../StatRow';
import { formatHour } from '../tracking/chartProps';

const ActivityStats = ({ summary, idleStretch }) => {
    const { t } = useTranslation();
    const stats = [
        { label: t('tracking.activity.activeKcal'), value: formatNumber(summary.activeKcal ?? 0) },
        {
            label: t('tracking.activity.activeTime'),
            value: formatNumber(summary.activeMinutes ?? 0),
            unit: t('common.units.min'),
        },
        {
            label: t('tracking.activity.longestIdle'),
            value: formatNumber(idleStretch?.hourCount ?? 0, 1),
            unit: t('common.units.hourSymbol'),
        },
    ];
    const notes = [t('tracking.activity.estimate')];
    if (idleStretch) {
        notes.push(
            t('tracking.activity.idleStretch', {
                limit: IDLE_STEP_LIMIT,
                start: formatHour(idleStretch.startHour),
                end: formatHour(idleStretch.endHour),
            }),
        );
    }

    return (
        <Card style={styles.card}>
            <StatRow stats={stats} />
            <AppText variant="caption" color="textLow" align="center" style={styles.notes}>
                {notes.join(' ')}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 12, paddingHorizontal: 0 },
    notes: { paddingHorizontal: 16 },
});

export default ActivityStats;
