import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STEP_GOAL_RANGE } from '../../src/domain/profile';
import { useServiceMutation } from '../../src/hooks/useService';
import { useStepGoal } from '../../src/hooks/useSettings';
import { useToast } from '../../src/hooks/useToast';
import { saveSettings } from '../../src/services/settings';
import { formatNumber } from '../../src/utils/format';
import { isInRange } from '../../src/utils/math';
import { parseInteger } from '../../src/utils/numberInput';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ChipSelector from '../ChipSelector';
import FormField from '../FormField';

const PRESET_OPTIONS = [6000, 8000, 10000].map((value) => ({
    value,
    label: formatNumber(value),
}));

const StepGoalSheet = ({ isVisible, onClose }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const { control, handleSubmit, reset, setValue } = useForm({
        mode: 'onChange',
        values: { stepGoal: formatNumber(useStepGoal()) },
    });
    const enteredGoal = parseInteger(useWatch({ control, name: 'stepGoal' }));
    const { mutate, isPending } = useServiceMutation(saveSettings, {
        onSuccess: (_, { stepGoal }) => {
            onClose();
            showToast(t('tracking.stepGoal.saved', { goal: formatNumber(stepGoal) }));
        },
    });
    const submitGoal = handleSubmit(({ stepGoal }) => mutate({ stepGoal: parseInteger(stepGoal) }));

    const validateGoal = (text) =>
        isInRange(parseInteger(text), STEP_GOAL_RANGE) ||
        t('tracking.stepGoal.outOfRange', {
            min: formatNumber(STEP_GOAL_RANGE.min),
            max: formatNumber(STEP_GOAL_RANGE.max),
        });

    return (
        <BottomSheet
            title={t('tracking.stepGoal.title')}
            text={t('tracking.stepGoal.text')}
            isVisible={isVisible}
            onClose={onClose}
            onHidden={() => reset()}
            footer={
                <Button
                    title={t('common.actions.save')}
                    isLoading={isPending}
                    onPress={submitGoal}
                />
            }
        >
            <FormField
                control={control}
                name="stepGoal"
                rules={{ validate: validateGoal }}
                label={t('tracking.stepGoal.field')}
                keyboardType="number-pad"
                returnKeyType="done"
                selectTextOnFocus
                onSubmitEditing={submitGoal}
            />
            <ChipSelector
                options={PRESET_OPTIONS}
                value={enteredGoal}
                onChange={(goal) =>
                    setValue('stepGoal', formatNumber(goal), { shouldValidate: true })
                }
            />
        </BottomSheet>
    );
};

export default StepGoalSheet;
