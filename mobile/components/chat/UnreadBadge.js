import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../src/theme';
import AppText from '../AppText';

const MAX_SHOWN_COUNT = 99;

/** The label of the surrounding control speaks the count. */
const UnreadBadge = ({ count, style }) => {
    const styles = useThemedStyles(createStyles);

    return count === 0 ? null : (
        <View style={[styles.badge, style]}>
            <AppText variant="captionStrong" color="onBrand" maxFontSizeMultiplier={1.3}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        badge: {
            alignItems: 'center',
            minWidth: 18,
            paddingHorizontal: 5,
            paddingVertical: 1,
            borderRadius: 12,
            backgroundColor: colors.brand,
        },
    });

export default UnreadBadge;
