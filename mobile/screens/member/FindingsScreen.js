import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ErrorState from '../../components/ErrorState';
import HeroCard from '../../components/HeroCard';
import FindingCard from '../../components/review/FindingCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { FINDINGS_WINDOW_DAYS, isFound } from '../../src/domain/review/findings';
import { useFindings } from '../../src/hooks/useReview';

const FindingsScreen = () => {
    const { t } = useTranslation();
    const query = useFindings();
    const results = query.data;

    return (
        <Screen header={<ScreenHeader title={t('review.findings.title')} />}>
            {query.isLoadingError && <ErrorState query={query} />}
            {results && (
                <>
                    <HeroCard style={styles.hero}>
                        <AppText role="heading" variant="value">
                            {t('review.findings.count', { count: results.filter(isFound).length })}
                        </AppText>
                        <AppText variant="detail" color="textMedium">
                            {t('review.findings.introduction')}
                        </AppText>
                    </HeroCard>
                    {[...results]
                        .sort((first, second) => isFound(second) - isFound(first))
                        .map((result) => (
                            <FindingCard key={result.name} result={result} />
                        ))}
                    <AppText variant="caption" color="textMedium" align="center">
                        {t('review.findings.method', { dayCount: FINDINGS_WINDOW_DAYS })}
                    </AppText>
                </>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    hero: { gap: 6 },
});

export default FindingsScreen;
