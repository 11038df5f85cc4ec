import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertDraftToTarget } from '../../src/domain/programmes/programmeDraft';
import { listExerciseViolations } from '../../src/domain/programmes/programmeValidation';
import { useThemedStyles } from '../../src/theme';
import { formatViolation } from '../../src/utils/programmeText';
import { formatTargetWithRest } from '../../src/utils/trainingText';
import FieldError from '../FieldError';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ExerciseRow from '../training/ExerciseRow';
import TargetFields from './TargetFields';

const ACTION_APPEARANCES = {
    moveUp: { icon: 'arrow-up' },
    moveDown: { icon: 'arrow-down' },
    swap: { icon: 'swap-horizontal' },
    remove: { icon: 'trash-can-outline', color: 'danger' },
};

/** `actions` has a handler for each key of ACTION_APPEARANCES that is enabled. */
const DraftExerciseRow = ({ exercise, isExpanded, onToggle, onChange, actions }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const violations = listExerciseViolations(exercise);
    const isValid = violations.length === 0;
    const errors = violations.map((violation) => (
        <FieldError key={violation.code} message={formatViolation(violation)} />
    ));

    return (
        <>
            <ExerciseRow
                exercise={exercise}
                subtitle={isValid && formatTargetWithRest(convertDraftToTarget(exercise))}
                trailing={
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        size={20}
                        color="textLow"
                    />
                }
                hasChevron={false}
                aria-expanded={isExpanded}
                onPress={onToggle}
            />
            {!isExpanded && !isValid && <View style={styles.details}>{errors}</View>}
            {isExpanded && (
                <View style={styles.details}>
                    <TargetFields exercise={exercise} violations={violations} onChange={onChange} />
                    {errors}
                    <View style={styles.actions}>
                        {Object.entries(ACTION_APPEARANCES).map(([action, appearance]) => (
                            <IconButton
                                key={action}
                                {...appearance}
                                size={21}
                                label={t(`programmeBuilder.exercise.${action}`, {
                                    name: exercise.name,
                                })}
                                isDisabled={!actions[action]}
                                onPress={actions[action]}
                                style={styles.action}
                            />
                        ))}
                    </View>
                </View>
            )}
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        details: { gap: 8, marginTop: -4, paddingBottom: 14 },
        actions: { flexDirection: 'row', gap: 8, marginTop: 4 },
        action: { flex: 1, borderRadius: 12, backgroundColor: colors.surfaceVariant },
    });

export default DraftExerciseRow;
