import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import AppText from './AppText';
import Card from './Card';

/** A card of rows with dividers, under an optional label. `isPlain` omits the card. */
const RowGroup = ({ label, isPlain = false, children }) => {
    const styles = useThemedStyles(createStyles);
    const rows = Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
            {row}
        </View>
    ));

    return (
        <View>
            {label && (
                <AppText role="heading" variant="label" color="textLow" style={styles.label}>
                    {label}
                </AppText>
            )}
            {isPlain ? rows : <Card style={styles.card}>{rows}</Card>}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        label: { marginTop: 4, marginBottom: 10 },
        card: { paddingVertical: 1 },
        divider: { borderTopWidth: 1, borderTopColor: colors.outline },
    });

export default RowGroup;
