import { useState } from 'react';

/** Usage: `<BottomSheet {...sheet.props}>` and `onPress={sheet.open}`. */
export const useSheet = () => {
    const [isVisible, setIsVisible] = useState(false);
    const open = () => setIsVisible(true);
    const close = () => setIsVisible(false);
    return { open, close, props: { isVisible, onClose: close } };
};
