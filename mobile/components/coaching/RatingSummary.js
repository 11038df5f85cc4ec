import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRating } from '../../src/utils/coachingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';

const RatingSummary = ({ trainer }) => {
    const { t } = useTranslation();

    if (trainer.rating === null) {
        return <Badge text={formatRating(trainer)} />;
    }

    return (
        <View accessible role="img" aria-label={formatRating(trainer)} style={styles.row}>
            <Icon name="star" size={16} color="fat" />
            <AppText variant="detailStrong">{trainer.rating.toFixed(1)}</AppText>
            <AppText variant="detail" color="textMedium">
                {t('coaching.rating.count', { count: trainer.ratingCount })}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

export default RatingSummary;
