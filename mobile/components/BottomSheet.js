import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '../src/hooks/useAppContext';
import { useThemedStyles } from '../src/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ToastHost from './ToastHost';

const ANIMATION_MS = 240;

const SheetToastHost = () => {
    const { toastStore } = useAppContext();
    useEffect(() => {
        const addToCount = (change) =>
            toastStore.setState(({ openSheetCount }) => ({
                openSheetCount: openSheetCount + change,
            }));
        addToCount(1);
        return () => addToCount(-1);
    }, [toastStore]);

    return <ToastHost isInSheet />;
};

/** iOS still presents the modal at `onModalHide`, and unmounts its content once it is dismissed. */
const UnmountListener = ({ onUnmount }) => {
    const handleUnmount = useEffectEvent(() => onUnmount?.());
    useEffect(
        () => () => {
            handleUnmount();
        },
        [],
    );
    return null;
};

/**
 * The content mounts when the sheet opens. iOS presents one modal at a time, so open another
 * sheet, a picker or the share dialog from `onHidden`.
 */
const BottomSheet = ({
    isVisible,
    onClose,
    onHidden,
    isFullHeight = false,
    title,
    text,
    footer,
    children,
}) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const frame = useSafeAreaFrame();
    const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;

    return (
        <Modal
            isVisible={isVisible}
            onBackdropPress={onClose}
            onBackButtonPress={onClose}
            animationInTiming={animationMs}
            animationOutTiming={animationMs}
            backdropOpacity={0.55}
            deviceHeight={frame.height}
            statusBarTranslucent
            navigationBarTranslucent
            style={styles.modal}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.frame, { paddingTop: insets.top + 24 }]}
            >
                <View
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.sheet,
                        isFullHeight && styles.fullHeight,
                        !isVisible && styles.closing,
                        { paddingBottom: insets.bottom },
                    ]}
                >
                    <View style={styles.handle} />
                    <View style={styles.header}>
                        <AppText role="heading" variant="heading" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton
                            icon="close"
                            size={22}
                            color="textMedium"
                            label={t('common.actions.close')}
                            onPress={onClose}
                        />
                    </View>
                    <ScrollView
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                    >
                        {Boolean(text) && <AppText color="textMedium">{text}</AppText>}
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
                <SheetToastHost />
                <UnmountListener onUnmount={onHidden} />
            </KeyboardAvoidingView>
        </Modal>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        modal: { margin: 0 },
        frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
        sheet: {
            flexShrink: 1,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
            backgroundColor: colors.surface,
        },
        fullHeight: { flexGrow: 1 },
        // The second tap of a double tap must not reach a control.
        closing: { pointerEvents: 'box-only' },
        handle: {
            alignSelf: 'center',
            width: 38,
            height: 4,
            marginTop: 10,
            borderRadius: 2,
            backgroundColor: colors.outline,
        },
        header: {
            flexDirection: 'row',
            alignItems: 'center',
            paddingLeft: sizes.margin,
            paddingRight: 6,
        },
        title: { flex: 1, paddingVertical: 8 },
        content: { gap: sizes.gap, paddingHorizontal: sizes.margin, paddingBottom: sizes.margin },
        footer: { gap: 8, paddingHorizontal: sizes.margin, paddingBottom: sizes.gap },
    });

export default BottomSheet;
