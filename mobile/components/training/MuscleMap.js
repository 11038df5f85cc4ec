import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';

import { useProfile } from '../../src/hooks/useProfile';
import { useTheme } from '../../src/theme';
import { formatMuscles } from '../../src/utils/trainingText';
import AppText from '../AppText';

// The library paints any part that `data` omits in its own dark grey, ignoring `defaultFill`.
export const BODY_PARTS = [
    'abs',
    'adductors',
    'ankles',
    'biceps',
    'calves',
    'chest',
    'deltoids',
    'feet',
    'forearm',
    'gluteal',
    'hair',
    'hamstring',
    'hands',
    'head',
    'knees',
    'lower-back',
    'neck',
    'obliques',
    'quadriceps',
    'tibialis',
    'trapezius',
    'triceps',
    'upper-back',
];

const MUSCLE_ROLES = ['primary', 'secondary'];

/** `muscles` is the result of `listMuscles`. */
const MuscleMap = ({ muscles }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const gender = useProfile().data?.sex === 'female' ? 'female' : 'male';
    const roleColors = { primary: colors.brand, secondary: `${colors.brand}80` };
    const parts = BODY_PARTS.map((slug) => ({
        slug,
        color:
            roleColors[MUSCLE_ROLES.find((role) => muscles[role].includes(slug))] ??
            `${colors.textLow}38`,
    }));

    return (
        <View style={styles.map}>
            <View aria-hidden style={styles.figures}>
                {['front', 'back'].map((side) => (
                    <Body
                        key={side}
                        data={parts}
                        side={side}
                        gender={gender}
                        scale={0.42}
                        border="none"
                    />
                ))}
            </View>
            <View style={styles.legend}>
                {MUSCLE_ROLES.filter((role) => muscles[role].length > 0).map((role) => (
                    <View key={role} accessible>
                        <View style={styles.legendTitle}>
                            <View style={[styles.dot, { backgroundColor: roleColors[role] }]} />
                            <AppText variant="label" color="textLow" maxFontSizeMultiplier={1.3}>
                                {t(`training.exercise.${role}`)}
                            </AppText>
                        </View>
                        <AppText variant="detailStrong">{formatMuscles(muscles[role])}</AppText>
                    </View>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    map: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    figures: { flexDirection: 'row', marginLeft: -6, pointerEvents: 'none' },
    legend: { flex: 1, gap: 12 },
    legendTitle: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
    dot: { width: 8, height: 8, borderRadius: 4 },
});

export default MuscleMap;
