import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { formatNutrition, formatSpokenNutrition } from '../../src/utils/mealText';
import AppText from '../AppText';
import Touchable from '../Touchable';

// Below this window width, two controls side by side leave too little room for the title.
const STACKED_CONTROLS_WIDTH = 360;

/** Shows `nutrition`, or else `text`, under the title. `children` are controls at the right. */
const FoodRow = ({ tile, label, title, nutrition, text, badge, onPress, children }) => {
    const Content = onPress ? Touchable : View;
    const { width, fontScale } = useWindowDimensions();
    const isStacked = width / fontScale < STACKED_CONTROLS_WIDTH;
    const spokenDetail = nutrition ? formatSpokenNutrition(nutrition) : text;

    return (
        <View style={styles.row}>
            <Content
                accessible
                aria-label={[label, title, spokenDetail].join(', ')}
                onPress={onPress}
                style={styles.content}
            >
                {tile}
                <View style={styles.texts}>
                    <AppText variant="label" color="textLow">
                        {label}
                    </AppText>
                    <AppText variant="row">{title}</AppText>
                    <AppText variant="caption" color="textMedium">
                        {nutrition ? formatNutrition(nutrition) : text}
                    </AppText>
                    {badge && <View style={styles.badge}>{badge}</View>}
                </View>
            </Content>
            {children && (
                <View style={[styles.controls, isStacked && styles.stacked]}>{children}</View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    texts: { flex: 1, gap: 1 },
    badge: { flexDirection: 'row', marginTop: 4 },
    controls: { flexDirection: 'row', marginRight: -10 },
    stacked: { flexDirection: 'column-reverse' },
});

export default FoodRow;
