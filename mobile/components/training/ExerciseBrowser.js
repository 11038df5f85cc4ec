import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISES, EXERCISE_CATEGORIES } from '../../src/content/exerciseLibrary';
import { searchExercises } from '../../src/domain/training/exercises';
import { formatMuscles, joinDetails } from '../../src/utils/trainingText';
import EmptyState from '../EmptyState';
import RowGroup from '../RowGroup';
import TextField from '../TextField';
import ChipScroller from './ChipScroller';
import ExerciseRow from './ExerciseRow';

/** Search and categories over the library. `suggestions` become a first category of their own. */
const ExerciseBrowser = ({ suggestions = [], isPlain = false, onSelect }) => {
    const { t } = useTranslation();
    const categories =
        suggestions.length > 0 ? ['suggested', ...EXERCISE_CATEGORIES] : EXERCISE_CATEGORIES;
    const [query, setQuery] = useState('');
    const [category, setCategory] = useState(categories[0]);
    const isSearching = query.trim() !== '';

    const describeExercise = ({ primaryMuscles, equipment }) =>
        joinDetails(formatMuscles(primaryMuscles), t(`training.equipment.${equipment}`));
    const listCategory = () =>
        category === 'suggested'
            ? suggestions
            : EXERCISES.filter((exercise) => exercise.category === category);
    const exercises = isSearching
        ? searchExercises(query, (exercise) =>
              joinDetails(exercise.name, describeExercise(exercise), exercise.otherName),
          )
        : listCategory();

    const selectCategory = (value) => {
        setQuery('');
        setCategory(value);
    };

    return (
        <>
            <TextField
                icon="magnify"
                aria-label={t('training.library.search')}
                placeholder={t('training.library.search')}
                autoCorrect={false}
                returnKeyType="search"
                value={query}
                onChangeText={setQuery}
            />
            <ChipScroller
                label={t('training.library.category')}
                options={categories.map((value) => ({
                    value,
                    label: t(`training.categories.${value}`),
                }))}
                value={isSearching ? null : category}
                onChange={selectCategory}
            />
            {exercises.length === 0 ? (
                <EmptyState
                    icon="magnify"
                    title={t('training.library.empty.title')}
                    text={t('training.library.empty.text')}
                />
            ) : (
                <RowGroup isPlain={isPlain}>
                    {exercises.map((exercise) => (
                        <ExerciseRow
                            key={exercise.id}
                            exercise={{ exerciseId: exercise.id, name: exercise.name }}
                            subtitle={describeExercise(exercise)}
                            onPress={() => onSelect(exercise)}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
};

export default ExerciseBrowser;
