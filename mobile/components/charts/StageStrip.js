import { StyleSheet, View } from 'react-native';

import { getDurationMinutes } from '../../src/domain/sleep';
import { useTheme } from '../../src/theme';

const StageStrip = ({ stages }) => {
    const { colors } = useTheme();

    return (
        <View aria-hidden style={styles.strip}>
            {stages.map((segment) => (
                <View
                    key={segment.start}
                    style={{
                        flex: getDurationMinutes(segment),
                        backgroundColor: colors[segment.stage],
                    }}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: 1, height: 18, borderRadius: 6, overflow: 'hidden' },
});

export default StageStrip;
