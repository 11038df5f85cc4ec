import { StyleSheet } from 'react-native';

import AppText from '../AppText';
import MetricValue from '../MetricValue';
import ProgressRing from '../ProgressRing';

/** A `ProgressRing` around a value and an optional caption, which do not scale with the text size. */
const RecoveryRing = ({ value, unit, caption, ...ringProps }) => (
    <ProgressRing {...ringProps}>
        <MetricValue variant="display" value={value} unit={unit} maxFontSizeMultiplier={1} />
        {Boolean(caption) && (
            <AppText
                variant="label"
                color="textMedium"
                maxFontSizeMultiplier={1}
                style={styles.caption}
            >
                {caption}
            </AppText>
        )}
    </ProgressRing>
);

const styles = StyleSheet.create({
    caption: { fontSize: 10, marginTop: -3, marginBottom: 3 },
});

export default RecoveryRing;
