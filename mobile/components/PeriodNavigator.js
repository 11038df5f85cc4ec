import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/**
 * Arrows around a label. An arrow without a handler is disabled.
 * `period` is 'day', 'night', 'week' or 'month'.
 */
const PeriodNavigator = ({ period, label, onPrevious, onNext, onLabelPress }) => {
    const { t } = useTranslation();
    const Label = onLabelPress ? Touchable : View;

    return (
        <View style={styles.row}>
            <IconButton
                icon="chevron-left"
                color="textMedium"
                label={t(`common.previous.${period}`)}
                isDisabled={!onPrevious}
                onPress={onPrevious}
            />
            <Label onPress={onLabelPress} style={styles.label}>
                <AppText variant="row" align="center" style={styles.text}>
                    {label}
                </AppText>
                {onLabelPress && <Icon name="menu-down" size={20} color="textLow" />}
            </Label>
            <IconButton
                icon="chevron-right"
                color="textMedium"
                label={t(`common.next.${period}`)}
                isDisabled={!onNext}
                onPress={onNext}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10, marginVertical: -4 },
    label: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    text: { flexShrink: 1 },
});

export default PeriodNavigator;
