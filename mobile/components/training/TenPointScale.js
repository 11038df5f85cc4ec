import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Button from '../Button';

const SCORE_ROWS = [
    [1, 2, 3, 4, 5],
    [6, 7, 8, 9, 10],
];

const TenPointScale = ({ label, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.scale}>
        <AppText variant="detailStrong" color="textMedium">
            {label}
        </AppText>
        {SCORE_ROWS.map((scores) => (
            <View key={scores[0]} style={styles.row}>
                {scores.map((score) => (
                    <Button
                        key={score}
                        role="radio"
                        aria-checked={score === value}
                        variant={score === value ? 'primary' : 'secondary'}
                        isSmall
                        title={String(score)}
                        onPress={() => onChange(score)}
                        style={styles.score}
                    />
                ))}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    scale: { gap: 6 },
    row: { flexDirection: 'row', gap: 6 },
    score: { flex: 1, paddingHorizontal: 0 },
});

export default TenPointScale;
