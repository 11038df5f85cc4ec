import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import {
    MAX_FOOD_TITLE_LENGTH,
    getNutrientRange,
    isNutrientValid,
    parseFoodEntryForm,
    toFoodEntryForm,
} from '../../src/domain/meals/foodEntryForm';
import { MACROS } from '../../src/domain/nutrition';
import { useServiceMutation } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import { removeFoodEntry, saveFoodEntry } from '../../src/services/meals/foodEntries';
import { formatDate, formatNumber } from '../../src/utils/format';

const NutrientField = ({ name, ...fieldProps }) => {
    const { t } = useTranslation();
    const { min, max } = getNutrientRange(name);
    const validateText = (text) =>
        isNutrientValid(name, text) || t('meals.food.rangeError', { min, max: formatNumber(max) });

    return (
        <FormField
            name={name}
            label={t(`meals.nutrients.${name}`)}
            rules={{ validate: validateText }}
            {...fieldProps}
        />
    );
};

const FoodEntryScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const { date, entry } = route.params;
    const { control, formState, handleSubmit, setFocus } = useForm({
        defaultValues: toFoodEntryForm(entry),
    });
    const save = useServiceMutation(saveFoodEntry);
    const removal = useServiceMutation(removeFoodEntry, {
        onSuccess: () =>
            showToast(t('meals.food.removed', { title: entry.title }), {
                onUndo: () => save.mutate(entry),
            }),
    });
    const isFinished = save.isSuccess || removal.isSuccess;
    const submitForm = handleSubmit((values) =>
        save.mutate({ ...entry, date, ...parseFoodEntryForm(values) }),
    );

    // Leaves after the render that lifts the guard.
    useEffect(() => {
        if (isFinished) {
            navigation.goBack();
        }
    }, [isFinished, navigation]);

    return (
        <Screen
            header={<ScreenHeader title={t(entry ? 'meals.food.edit' : 'meals.food.add')} />}
            footer={
                <Button
                    title={t('common.actions.save')}
                    isLoading={save.isPending || save.isSuccess}
                    onPress={submitForm}
                />
            }
        >
            <FormField
                control={control}
                name="title"
                label={t('meals.food.title')}
                rules={{ validate: (text) => text.trim() !== '' || t('meals.food.titleError') }}
                maxLength={MAX_FOOD_TITLE_LENGTH}
                autoFocus={!entry}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('kcal')}
            />
            <NutrientField
                control={control}
                name="kcal"
                unit={t('common.units.kcal')}
                hint={t('meals.food.dateHint', { date: formatDate(date, 'dddd D MMMM') })}
                inputMode="numeric"
            />
            <SectionHeader title={t('meals.food.macros')} />
            <View style={styles.macros}>
                {MACROS.map((macro) => (
                    <NutrientField
                        key={macro}
                        control={control}
                        name={macro}
                        unit={t('meals.gramSymbol')}
                        inputMode="decimal"
                        style={styles.macro}
                    />
                ))}
            </View>
            {entry && (
                <Button
                    variant="dangerText"
                    title={t('common.actions.delete')}
                    onPress={() => removal.mutate(entry.id)}
                />
            )}
            <UnsavedChangesGuard hasChanges={formState.isDirty && !isFinished} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    macros: { flexDirection: 'row', gap: 8 },
    macro: { flex: 1 },
});

export default FoodEntryScreen;
