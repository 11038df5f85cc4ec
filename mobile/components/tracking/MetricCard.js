import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Card from '../Card';
import CardLabel from '../CardLabel';
import MetricValue from '../MetricValue';

/** A label and a large number above a chart. `metric` holds the props of `MetricValue`. */
const MetricCard = ({ label, metric, detail, trailing, footnote, children }) => (
    <Card style={styles.card}>
        <View style={styles.header}>
            <View style={[styles.metric, detail && styles.wrappingMetric]}>
                <CardLabel>{label}</CardLabel>
                {metric && <MetricValue {...metric} />}
                {detail}
            </View>
            {trailing}
        </View>
        {children}
        {Boolean(footnote) && (
            <AppText variant="detail" color="textMedium">
                {footnote}
            </AppText>
        )}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: 10 },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    metric: { flexGrow: 1 },
    // A long `detail` wraps within its column instead of moving `trailing` to the next line.
    wrappingMetric: { flexBasis: 0 },
});

export default MetricCard;
