import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is 'radio', 'checkbox', or 'button' for a chip that opens a sheet. */
const Chip = ({ label, trailingIcon, isSelected = false, role = 'radio', onPress }) => {
    const styles = useThemedStyles(createStyles);
    const color = isSelected ? 'onBrand' : 'textMedium';

    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText variant="detailStrong" color={color}>
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        target: { justifyContent: 'center' },
        chip: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 4,
            paddingHorizontal: 14,
            paddingVertical: 8,
            borderRadius: 20,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        selected: { borderColor: colors.brand, backgroundColor: colors.brand },
    });

export default Chip;
