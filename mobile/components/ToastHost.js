import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppContext } from '../src/hooks/useAppContext';
import { ThemeProvider } from '../src/theme';
import { DARK_COLORS } from '../src/theme/colors';
import { sizes } from '../src/theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const DURATION_MS = 5000;
// Keeps the header's buttons reachable.
const HEADER_CLEARANCE = 58;

/** A native modal covers the root view, so an open sheet shows the toast in its own host. */
const ToastHost = ({ isInSheet = false }) => {
    const { t } = useTranslation();
    const { toastStore } = useAppContext();
    const { toast, openSheetCount } = useStore(toastStore);
    const insets = useSafeAreaInsets();
    const isVisible = toast !== null && (isInSheet || openSheetCount === 0);

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.text);
        const timer = setTimeout(() => toastStore.setState({ toast: null }), DURATION_MS);
        return () => clearTimeout(timer);
    }, [isVisible, toast, toastStore]);

    if (!isVisible) {
        return null;
    }

    const isError = toast.tone === 'error';
    const dismissToast = () => toastStore.setState({ toast: null });
    const undoAction = () => {
        dismissToast();
        toast.onUndo();
    };

    return (
        <ThemeProvider name="dark">
            <Animated.View
                entering={FadeInUp}
                style={[styles.toast, { top: insets.top + HEADER_CLEARANCE }]}
            >
                <Icon
                    name={isError ? 'alert-circle' : 'check-circle'}
                    color={isError ? 'danger' : 'positive'}
                />
                <AppText variant="detailStrong" style={styles.text}>
                    {toast.text}
                </AppText>
                {toast.onUndo && (
                    <Button
                        variant="text"
                        isSmall
                        title={t('common.actions.undo')}
                        onPress={undoAction}
                    />
                )}
                <IconButton
                    icon="close"
                    size={18}
                    color="textMedium"
                    label={t('common.actions.dismiss')}
                    onPress={dismissToast}
                />
            </Animated.View>
        </ThemeProvider>
    );
};

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        left: sizes.margin,
        right: sizes.margin,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 14,
        paddingVertical: 4,
        borderRadius: sizes.cardRadius,
        backgroundColor: DARK_COLORS.outline,
        boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
    },
    text: { flex: 1, marginHorizontal: 10, paddingVertical: 6 },
});

export default ToastHost;
