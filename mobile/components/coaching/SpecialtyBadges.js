import { StyleSheet, View } from 'react-native';

import { formatSpecialty } from '../../src/utils/coachingText';
import Badge from '../Badge';

const SpecialtyBadges = ({ specialties, style }) => (
    <View style={[styles.row, style]}>
        {specialties.map((specialty) => (
            <Badge key={specialty} text={formatSpecialty(specialty)} color="textMedium" />
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 5 },
});

export default SpecialtyBadges;
