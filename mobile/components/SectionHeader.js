import { StyleSheet, View } from 'react-native';

import { sizes } from '../src/theme/tokens';
import AppText from './AppText';
import Button from './Button';

/** `action` holds the props of an optional button at the right. */
const SectionHeader = ({ title, action }) => (
    <View style={styles.row}>
        <AppText role="heading" variant="section" style={styles.title}>
            {title}
        </AppText>
        {action && <Button variant="text" isSmall {...action} />}
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: sizes.gap,
        minHeight: sizes.touchTarget,
        marginTop: -4,
        marginBottom: -8,
    },
    title: { flex: 1 },
});

export default SectionHeader;
