import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import ConcentricCircles from './ConcentricCircles';
import IconTile from './IconTile';

/** An empty, locked or failed state within a screen. `action` holds the props of a button. */
const EmptyState = ({ icon, color, title, text, action }) => (
    <View style={styles.content}>
        <ConcentricCircles size={148} color={color}>
            <IconTile icon={icon} color={color} size={56} />
        </ConcentricCircles>
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {title}
        </AppText>
        <AppText color="textMedium" align="center">
            {text}
        </AppText>
        {action && <Button isSmall style={styles.button} {...action} />}
    </View>
);

const styles = StyleSheet.create({
    content: { alignItems: 'center', gap: 6, paddingHorizontal: 16, paddingVertical: 24 },
    title: { marginTop: 10 },
    button: { marginTop: 12, paddingHorizontal: 24 },
});

export default EmptyState;
