import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekEnd } from '../../src/domain/weeklySummary';
import { useThemedStyles } from '../../src/theme';
import { formatDateRange } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CardLabel from '../CardLabel';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import { CHECK_IN_SCALES, CHECK_IN_SCORES } from './checkInScales';

/** A chat message of the kind 'check_in', for both roles. */
const CheckInCard = ({ message: { body, payload, isOwn } }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const maxScore = CHECK_IN_SCORES.at(-1);

    return (
        <Card style={[styles.card, isOwn ? styles.own : styles.received]}>
            <ListRow
                leading={<IconTile icon="clipboard-check-outline" size={40} />}
                title={t('chat.kinds.check_in')}
                subtitle={formatDateRange(payload.weekStart, getWeekEnd(payload.weekStart))}
                style={styles.header}
            />
            {CHECK_IN_SCALES.map(({ name, icon, color }) => (
                <View key={name} accessible style={styles.scale}>
                    <View style={styles.scaleHeader}>
                        <CardLabel icon={icon} iconColor={color}>
                            {t(`review.checkIn.${name}.title`)}
                        </CardLabel>
                        <AppText variant="detailStrong">
                            {t('review.checkIn.score', {
                                label: t(`review.checkIn.${name}.${payload[name]}`),
                                score: payload[name],
                                maxScore,
                            })}
                        </AppText>
                    </View>
                    <ProgressBar progress={payload[name] / maxScore} color={color} />
                </View>
            ))}
            {body !== '' && <AppText selectable>{body}</AppText>}
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { width: '82%', gap: 12, borderRadius: 20 },
        own: { borderBottomRightRadius: 6, borderColor: colors.brand },
        received: { borderBottomLeftRadius: 6 },
        header: { paddingVertical: 0 },
        scale: { gap: 6 },
        scaleHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    });

export default CheckInCard;
