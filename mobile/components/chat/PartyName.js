import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';

const PartyName = ({ party, ...textProps }) => (
    <View style={styles.row}>
        <AppText variant="row" numberOfLines={1} style={styles.name} {...textProps}>
            {party.displayName}
        </AppText>
        {party.isVerified && <Icon name="check-decagram" size={16} color="info" />}
    </View>
);

const styles = StyleSheet.create({
    row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
    name: { flexShrink: 1 },
});

export default PartyName;
