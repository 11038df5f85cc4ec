import { StyleSheet } from 'react-native';

import { sizes } from '../../src/theme/tokens';

/** The widths that a set's row shares with the headings above it. */
export const setColumns = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
    number: { width: 26 },
    previous: { flex: 1 },
    input: { width: '21%' },
    button: { width: sizes.touchTarget },
});

/** A timed set with a weight has two fields and two buttons, which fill a narrow phone. */
export const hasPreviousColumn = ({ hasWeight, target }) => !(hasWeight && target.seconds);
