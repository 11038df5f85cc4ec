import { ScrollView, StyleSheet } from 'react-native';

import { sizes } from '../../src/theme/tokens';
import Chip from '../Chip';

/** One line of single-choice chips that scrolls to the screen's edges. */
const ChipScroller = ({ label, options, value, onChange }) => (
    <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
    >
        {options.map((option) => (
            <Chip
                key={option.label}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
            />
        ))}
    </ScrollView>
);

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -sizes.margin },
    content: { gap: 8, paddingHorizontal: sizes.margin },
});

export default ChipScroller;
