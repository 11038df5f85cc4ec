import { StyleSheet, View } from 'react-native';

import { useCloseThenRun } from '../../src/hooks/useCloseThenRun';
import BottomSheet from '../BottomSheet';
import ExerciseBrowser from './ExerciseBrowser';

/**
 * `onSelect` gets a library exercise after the sheet has closed. At full height, the search field
 * stays in one position while the results change.
 */
const ExercisePickerSheet = ({ suggestions, onSelect, ...sheetProps }) => {
    const { closeThenRun, onHidden } = useCloseThenRun(sheetProps.onClose);

    return (
        <BottomSheet isFullHeight onHidden={onHidden} {...sheetProps}>
            <View style={styles.content}>
                <ExerciseBrowser
                    isPlain
                    suggestions={suggestions}
                    onSelect={(exercise) => closeThenRun(() => onSelect(exercise))}
                />
            </View>
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    content: { gap: 6 },
});

export default ExercisePickerSheet;
