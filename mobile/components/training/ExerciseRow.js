import { findExercise } from '../../src/content/exerciseLibrary';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const EQUIPMENT_ICONS = {
    barbell: 'weight-lifter',
    dumbbell: 'dumbbell',
    kettlebell: 'kettlebell',
    cable: 'weight',
    rope: 'jump-rope',
};

const CATEGORY_ICONS = {
    legs: 'walk',
    push: 'arm-flex',
    pull: 'human-handsup',
    core: 'yoga',
    cardio: 'run-fast',
    mobility: 'meditation',
};

const getExerciseIcon = (exerciseId) => {
    const { equipment, category } = findExercise(exerciseId) ?? {};
    return EQUIPMENT_ICONS[equipment] ?? CATEGORY_ICONS[category] ?? 'dumbbell';
};

/** A `ListRow` for `exercise`, which has `exerciseId` and `name`. */
const ExerciseRow = ({ exercise: { exerciseId, name }, isDone = false, ...rowProps }) => (
    <ListRow
        leading={
            <IconTile
                size={40}
                icon={isDone ? 'check-bold' : getExerciseIcon(exerciseId)}
                color={isDone ? 'positive' : 'brand'}
            />
        }
        title={name}
        {...rowProps}
    />
);

export default ExerciseRow;
