import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../src/theme/tokens';

/** The base of every control: a role, the minimum target size and press feedback. */
const Touchable = ({ role = 'button', isDisabled = false, style, ...props }) => (
    <Pressable
        role={role}
        disabled={isDisabled}
        style={({ pressed }) => [
            styles.target,
            style,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
        ]}
        {...props}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});

export default Touchable;
