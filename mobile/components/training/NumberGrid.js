import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Button from '../Button';

/** Selects one of `numbers`. Six columns are the most that fit 44 dp targets on a 320 dp phone. */
const NumberGrid = ({ label, numbers, columnCount, formatNumber = String, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.field}>
        <AppText variant="detailStrong" color="textMedium">
            {label}
        </AppText>
        {Array.from({ length: Math.ceil(numbers.length / columnCount) }, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
                {numbers
                    .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
                    .map((number) => (
                        <Button
                            key={number}
                            role="radio"
                            aria-checked={number === value}
                            variant={number === value ? 'primary' : 'secondary'}
                            isSmall
                            title={formatNumber(number)}
                            onPress={() => onChange(number)}
                            style={styles.cell}
                        />
                    ))}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: 4 },
    row: { flexDirection: 'row', gap: 4 },
    cell: { flex: 1, paddingHorizontal: 0 },
});

export default NumberGrid;
