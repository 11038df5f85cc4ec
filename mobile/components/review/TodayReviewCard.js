import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLatestReviewWeekStart } from '../../src/domain/review/weeklyReview';
import { useToday } from '../../src/hooks/useClock';
import { useUnits } from '../../src/hooks/useSettings';
import { useLatestWeightEntries, useWeightSheet } from '../../src/hooks/useWeight';
import { formatWeekLabel } from '../../src/utils/coachingText';
import { getWeekStart } from '../../src/utils/dates';
import { formatWeight } from '../../src/utils/format';
import { formatMessageDate } from '../../src/utils/messageText';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import WeightSheet from './WeightSheet';

const TodayReviewCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const units = useUnits();
    const latestEntry = useLatestWeightEntries(1).data?.[0];
    const { addEntry, sheetKey, sheetProps } = useWeightSheet();

    return (
        <>
            <RowGroup>
                <ListRow
                    leading={<IconTile icon="calendar-check-outline" />}
                    title={t('review.title')}
                    subtitle={formatWeekLabel(getLatestReviewWeekStart(today), getWeekStart(today))}
                    onPress={() => navigation.navigate('WeeklyReview')}
                />
                <View style={styles.weightRow}>
                    <ListRow
                        leading={<IconTile icon="scale-bathroom" color="info" />}
                        title={t('review.weight.title')}
                        subtitle={
                            latestEntry
                                ? `${formatWeight(latestEntry.weightKg, units)} · ${formatMessageDate(latestEntry.date, today)}`
                                : t('review.weight.emptyTitle')
                        }
                        hasChevron={false}
                        onPress={() => navigation.navigate('Weight')}
                        style={styles.weightLink}
                    />
                    <Button
                        variant="secondary"
                        isSmall
                        title={t('review.weight.logShort')}
                        aria-label={t('review.weight.log')}
                        onPress={addEntry}
                    />
                </View>
            </RowGroup>
            <WeightSheet key={sheetKey} latestEntry={latestEntry} {...sheetProps} />
        </>
    );
};

const styles = StyleSheet.create({
    weightRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    weightLink: { flex: 1 },
});

export default TodayReviewCard;
