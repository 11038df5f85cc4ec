import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import Touchable from './Touchable';

const Card = ({ style, ...props }) => {
    const styles = useThemedStyles(createStyles);
    const Container = props.onPress ? Touchable : View;

    return <Container style={[styles.card, style]} {...props} />;
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        card: {
            padding: 16,
            borderRadius: sizes.cardRadius,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
    });

export default Card;
