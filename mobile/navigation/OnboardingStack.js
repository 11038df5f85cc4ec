import { FormProvider } from 'react-hook-form';

import OnboardingStepScreen from '../screens/member/OnboardingStepScreen';
import { useProfileForm } from '../src/hooks/useProfileForm';
import { STACK_OPTIONS, Stack } from './stack';

/** One form spans the steps, so going back keeps what was entered. */
const OnboardingStack = () => {
    const form = useProfileForm(null);

    return (
        <FormProvider {...form}>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
                <Stack.Screen
                    name="OnboardingStep"
                    component={OnboardingStepScreen}
                    initialParams={{ stepIndex: 0 }}
                    getId={({ params }) => String(params.stepIndex)}
                />
            </Stack.Navigator>
        </FormProvider>
    );
};

export default OnboardingStack;
