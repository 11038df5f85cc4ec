import { useTranslation } from 'react-i18next';

import { countDoneSets, listEntrySets } from '../../src/domain/training/draft';
import { openEntry } from '../../src/domain/training/draftEdits';
import { isSetValid, parseSet } from '../../src/domain/training/setInput';
import { useDraftValue, useWorkoutEditor } from '../../src/hooks/useWorkoutEditor';
import { formatLoad, formatTarget, joinDetails } from '../../src/utils/trainingText';
import RowGroup from '../RowGroup';
import ExerciseRow from './ExerciseRow';

const formatPlan = (sets, units) => {
    const { weightKg, reps, seconds } = parseSet(sets[0]);
    return joinDetails(
        formatTarget({ sets: sets.length, reps, seconds }),
        weightKg && formatLoad(weightKg, units),
    );
};

const CollapsedEntry = ({ entry, units }) => {
    const { t } = useTranslation();
    const { updateDraft } = useWorkoutEditor();
    const sets = useDraftValue((draft) => listEntrySets(draft, entry));
    const doneCount = countDoneSets(sets);

    return (
        <ExerciseRow
            exercise={entry.target}
            isDone={doneCount === sets.length}
            subtitle={
                doneCount === 0 && isSetValid(sets[0])
                    ? formatPlan(sets, units)
                    : t('training.setsDone', { doneCount, count: sets.length })
            }
            onPress={() => updateDraft((draft) => openEntry(draft, entry.id))}
        />
    );
};

const CollapsedEntries = ({ entries, units }) =>
    entries.length === 0 ? null : (
        <RowGroup>
            {entries.map((entry) => (
                <CollapsedEntry key={entry.id} entry={entry} units={units} />
            ))}
        </RowGroup>
    );

export default CollapsedEntries;
