import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

const CardLabel = ({ icon, iconColor = 'brand', children }) => (
    <View style={styles.row}>
        {icon && <Icon name={icon} size={17} color={iconColor} />}
        <AppText variant="label" color="textLow" style={styles.text}>
            {children}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
    text: { flexShrink: 1 },
});

export default CardLabel;
