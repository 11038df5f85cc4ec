import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListScreen from '../../components/coaching/ListScreen';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import WeightSheet from '../../components/review/WeightSheet';
import WeightTrendCard from '../../components/review/WeightTrendCard';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { computeTargets } from '../../src/domain/nutrition';
import { useToday } from '../../src/hooks/useClock';
import { useProfile } from '../../src/hooks/useProfile';
import { useUnits } from '../../src/hooks/useSettings';
import { useLatestWeightEntries, useWeightSheet } from '../../src/hooks/useWeight';
import { formatNumber, formatWeight } from '../../src/utils/format';
import { formatMessageDate } from '../../src/utils/messageText';

const PAGE_SIZE = 50;

const CalorieTargetLink = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const units = useUnits();
    const { data: profile } = useProfile();

    return profile ? (
        <RowGroup>
            <ListRow
                leading={<IconTile icon="fire" color="activity" />}
                title={t('review.weight.target', {
                    kcal: formatNumber(computeTargets(profile, today).kcal),
                })}
                subtitle={t('review.weight.targetSource', {
                    weight: formatWeight(profile.weightKg, units),
                })}
                onPress={() => navigation.navigate('NutritionTargets')}
            />
        </RowGroup>
    ) : null;
};

const WeightScreen = () => {
    const { t } = useTranslation();
    const today = useToday();
    const units = useUnits();
    const [limit, setLimit] = useState(PAGE_SIZE);
    const query = useLatestWeightEntries(limit);
    const entries = query.data ?? [];
    const { addEntry, editEntry, sheetKey, sheetProps } = useWeightSheet();
    const addAction = { icon: 'plus', title: t('review.weight.log'), onPress: addEntry };

    const renderEntry = ({ item: entry }) => {
        const dateText = formatMessageDate(entry.date, today);
        const weightText = formatWeight(entry.weightKg, units);
        return (
            <Card
                aria-label={`${dateText}, ${weightText}`}
                onPress={() => editEntry(entry)}
                style={styles.entry}
            >
                <ListRow
                    title={dateText}
                    trailing={<AppText isTabular>{weightText}</AppText>}
                    hasChevron
                />
            </Card>
        );
    };

    return (
        <>
            <ListScreen
                header={<ScreenHeader title={t('review.weight.title')} />}
                data={entries}
                keyExtractor={({ date }) => date}
                renderItem={renderEntry}
                onEndReached={() => entries.length === limit && setLimit(limit + PAGE_SIZE)}
            >
                {query.isLoadingError && <ErrorState query={query} />}
                {query.data?.length === 0 && (
                    <EmptyState
                        icon="scale-bathroom"
                        color="info"
                        title={t('review.weight.emptyTitle')}
                        text={t('review.weight.emptyText')}
                        action={addAction}
                    />
                )}
                {entries.length > 0 && (
                    <>
                        <WeightTrendCard />
                        <Button {...addAction} />
                        <CalorieTargetLink />
                        <SectionHeader title={t('review.weight.entries')} />
                    </>
                )}
            </ListScreen>
            <WeightSheet key={sheetKey} latestEntry={entries[0]} {...sheetProps} />
        </>
    );
};

const styles = StyleSheet.create({
    entry: { marginBottom: 8, paddingVertical: 2 },
});

export default WeightScreen;
