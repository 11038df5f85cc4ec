import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';

const PartyName = ({ party, isVerified = party.isVerified, ...textProps }) => {
    const { t } = useTranslation();

    return (
        <View style={styles.row}>
            <AppText variant="row" style={styles.name} {...textProps}>
                {party.displayName}
            </AppText>
            {isVerified && (
                <View accessible role="img" aria-label={t('coaching.verified')}>
                    <Icon name="check-decagram" size={17} color="info" />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4, maxWidth: '100%' },
    name: { flexShrink: 1 },
});

export default PartyName;
