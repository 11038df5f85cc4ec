import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../src/theme';
import { formatAmount } from '../../src/utils/coachingText';
import PartyAvatar from '../coaching/PartyAvatar';
import ListRow from '../ListRow';
import ChangeBadge from './ChangeBadge';

const MAX_HEADLINE_COUNT = 2;

/** The rows of a virtualised list, which together look like one `RowGroup`. */
const ClientRow = ({
    client: { connection, flag, headlines, isSharing },
    hasSummaries,
    isFirst,
    isLast,
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const headlineText = (flag ? [flag] : headlines.slice(0, MAX_HEADLINE_COUNT))
        .map(({ category, value }) =>
            t(`trainer.headlines.${category}`, {
                count: value,
                amount: formatAmount(category, value),
            }),
        )
        .join(' · ');
    const fallbackText = isSharing
        ? hasSummaries && t('trainer.home.noRecentData')
        : t('trainer.home.nothingShared');

    return (
        <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
            <ListRow
                leading={<PartyAvatar party={connection.otherParty} />}
                title={connection.otherParty.displayName}
                subtitle={headlineText || fallbackText}
                trailing={
                    flag && (
                        <ChangeBadge
                            category={flag.category}
                            change={flag.change}
                            style={styles.badge}
                        />
                    )
                }
                hasChevron={!flag}
                onPress={() =>
                    navigation.navigate('Client', {
                        connectionId: connection.id,
                        weekStart: flag?.weekStart,
                    })
                }
                style={!isFirst && styles.divider}
            />
        </View>
    );
};

const createStyles = ({ colors, sizes: { cardRadius } }) =>
    StyleSheet.create({
        row: {
            paddingHorizontal: 16,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        first: {
            borderTopWidth: 1,
            borderTopLeftRadius: cardRadius,
            borderTopRightRadius: cardRadius,
        },
        last: {
            borderBottomWidth: 1,
            borderBottomLeftRadius: cardRadius,
            borderBottomRightRadius: cardRadius,
        },
        divider: { borderTopWidth: 1, borderTopColor: colors.outline },
        badge: { maxWidth: '40%', marginHorizontal: -6 },
    });

export default ClientRow;
