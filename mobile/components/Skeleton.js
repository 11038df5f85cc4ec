import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import Card from './Card';

/** Placeholder cards for the first load of a remote list. */
const Skeleton = ({ rowCount = 3 }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);

    return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
            {Array.from({ length: rowCount }, (_, index) => (
                <Card key={index} style={styles.row}>
                    <View style={styles.circle} />
                    <View style={styles.lines}>
                        <View style={styles.line} />
                        <View style={[styles.line, styles.shortLine]} />
                    </View>
                </Card>
            ))}
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        list: { gap: sizes.gap },
        row: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
        circle: { width: 44, height: 44, borderRadius: 22, backgroundColor: colors.surfaceVariant },
        lines: { flex: 1, gap: 8 },
        line: { width: '70%', height: 12, borderRadius: 6, backgroundColor: colors.surfaceVariant },
        shortLine: { width: '45%' },
    });

export default Skeleton;
