import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import ListRow from './ListRow';

/** The whole row is the switch, which gives it a full-size touch target. */
const ToggleRow = ({ isOn, onChange, ...rowProps }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            aria-label={rowProps.title}
            hasChevron={false}
            onPress={() => onChange(!isOn)}
            trailing={
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <View style={styles.thumb} />
                </View>
            }
            {...rowProps}
        />
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: `${colors.textLow}73` },
        trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
        thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: 'white' },
    });

export default ToggleRow;
