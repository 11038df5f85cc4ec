import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Begins with `icon` or `leading`, and ends with `value`, `trailing` and a chevron. */
const ListRow = ({
    icon,
    leading,
    title,
    subtitle,
    value,
    trailing,
    isDestructive = false,
    onPress,
    hasChevron = Boolean(onPress),
    style,
    ...props
}) => {
    const Container = onPress ? Touchable : View;

    return (
        <Container onPress={onPress} style={[styles.row, style]} {...props}>
            {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textMedium'} />}
            {leading}
            <View style={styles.texts}>
                <AppText variant="row" color={isDestructive ? 'danger' : 'textHigh'}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="detail" color="textMedium">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {Boolean(value) && (
                <AppText color="textMedium" align="right" style={styles.value}>
                    {value}
                </AppText>
            )}
            {trailing}
            {hasChevron && <Icon name="chevron-right" size={20} color="textLow" />}
        </Container>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    texts: { flex: 1, gap: 1 },
    value: { maxWidth: '45%' },
});

export default ListRow;
