import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';

const TransferProgress = ({ label, percent }) => {
    const { t } = useTranslation();

    return (
        <Card
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.card}
        >
            <View style={styles.row}>
                <AppText variant="row" style={styles.label}>
                    {label}
                </AppText>
                <AppText variant="row" color="brand" isTabular>
                    {t('common.percent', { value: percent })}
                </AppText>
            </View>
            <ProgressBar progress={percent / 100} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 10 },
    row: { flexDirection: 'row', gap: 12 },
    label: { flex: 1 },
});

export default TransferProgress;
