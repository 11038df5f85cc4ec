import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addSet } from '../../src/domain/training/draftEdits';
import { SETS_RANGE } from '../../src/domain/training/programme';
import { getAmountUnit } from '../../src/domain/training/setInput';
import { toKilograms } from '../../src/domain/units';
import { useWorkoutEditor } from '../../src/hooks/useWorkoutEditor';
import { formatLoad, formatTargetWithRest, formatWeightUnit } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import ExerciseRow from './ExerciseRow';
import { hasPreviousColumn, setColumns } from './setColumns';
import SetRow from './SetRow';

const ColumnHeading = ({ column, children }) => (
    <AppText
        variant="label"
        color="textLow"
        align={column === 'input' ? 'center' : undefined}
        maxFontSizeMultiplier={1}
        style={setColumns[column]}
    >
        {children}
    </AppText>
);

/** The expanded exercise of a workout, with its sets. */
const EntryCard = ({ entry, units, onInfoPress, onMenuPress, onRemoveSet }) => {
    const { t } = useTranslation();
    const { updateDraft, isLive } = useWorkoutEditor();
    const { id, target, increase, hasWeight, setIds } = entry;

    return (
        <Card style={styles.card}>
            <ExerciseRow
                exercise={target}
                subtitle={isLive && formatTargetWithRest(target)}
                trailing={
                    <View style={styles.headerButtons}>
                        <IconButton
                            icon="information-outline"
                            size={22}
                            color="textLow"
                            label={t('training.entry.about', { name: target.name })}
                            onPress={onInfoPress}
                        />
                        <IconButton
                            icon="dots-vertical"
                            size={22}
                            color="textLow"
                            label={t('training.entry.options', { name: target.name })}
                            onPress={onMenuPress}
                        />
                    </View>
                }
                style={styles.header}
            />
            {increase && (
                <Badge
                    icon="trending-up"
                    color="info"
                    text={t('training.entry.increase', {
                        load: formatLoad(toKilograms(increase.amount, increase.units), units),
                        rpe: increase.rpe,
                    })}
                    style={styles.badge}
                />
            )}
            <View aria-hidden style={[setColumns.row, styles.headings]}>
                <ColumnHeading column="number">{t('training.set.columns.number')}</ColumnHeading>
                <ColumnHeading column="previous">
                    {isLive && hasPreviousColumn(entry) && t('training.set.columns.previous')}
                </ColumnHeading>
                {hasWeight && (
                    <ColumnHeading column="input">{formatWeightUnit(units)}</ColumnHeading>
                )}
                <ColumnHeading column="input">
                    {t(`training.set.columns.${getAmountUnit(target)}`)}
                </ColumnHeading>
                {isLive && Boolean(target.seconds) && <View style={setColumns.button} />}
                {isLive && <View style={setColumns.button} />}
            </View>
            {setIds.map((setId, index) => (
                <SetRow key={setId} entry={entry} setId={setId} number={index + 1} units={units} />
            ))}
            <View style={styles.actions}>
                <Button
                    variant="text"
                    isSmall
                    icon="plus"
                    title={t('training.entry.addSet')}
                    isDisabled={setIds.length >= SETS_RANGE.max}
                    onPress={() => updateDraft((draft) => addSet(draft, id))}
                    style={styles.action}
                />
                {setIds.length > 1 && (
                    <Button
                        variant="text"
                        isSmall
                        icon="minus"
                        title={t('training.entry.removeSet')}
                        onPress={onRemoveSet}
                        style={styles.action}
                    />
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 0 },
    header: { paddingLeft: 14, paddingRight: 2, paddingBottom: 10 },
    headerButtons: { flexDirection: 'row', marginLeft: -12 },
    badge: { alignSelf: 'flex-start', marginHorizontal: 14, marginBottom: 10 },
    headings: { marginBottom: 4 },
    actions: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: 2 },
    action: { flex: 1 },
});

export default EntryCard;
