import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../src/theme/tokens';
import AppText from './AppText';
import Button from './Button';
import IconButton from './IconButton';

/**
 * A back button, then `title` or `children`. At the right stands a text button with the props in
 * `action`, or the icon buttons in `trailing`.
 */
const ScreenHeader = ({
    title,
    backIcon = 'chevron-left',
    backLabel,
    onBack,
    action,
    trailing,
    children,
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sideStyle = [styles.side, !children && styles.balancedSide];

    return (
        <View style={styles.header}>
            <View style={sideStyle}>
                <IconButton
                    icon={backIcon}
                    size={28}
                    label={backLabel ?? t('common.actions.back')}
                    onPress={onBack ?? (() => navigation.goBack())}
                />
            </View>
            {children ?? (
                <AppText role="heading" variant="section" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
            )}
            <View style={[sideStyle, styles.trailing, action && styles.actionSide]}>
                {action && <Button variant="text" isSmall {...action} />}
                {trailing}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
    side: { flexDirection: 'row', alignItems: 'center' },
    balancedSide: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
    trailing: { justifyContent: 'flex-end' },
    actionSide: { minWidth: 84, right: 10 },
    title: { flexShrink: 1 },
});

export default ScreenHeader;
