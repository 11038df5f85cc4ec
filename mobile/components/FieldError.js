import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({ message }) =>
    message ? (
        <View role="alert" aria-live="polite" style={styles.row}>
            <Icon name="alert-circle-outline" size={16} color="danger" style={styles.icon} />
            <AppText variant="detail" color="danger" style={styles.text}>
                {message}
            </AppText>
        </View>
    ) : null;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 4 },
    icon: { marginTop: 1 },
    text: { flex: 1 },
});

export default FieldError;
