import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PageTitle from '../../components/PageTitle';
import ActivityLevelField from '../../components/profile/ActivityLevelField';
import BodyFields from '../../components/profile/BodyFields';
import DietFields from '../../components/profile/DietFields';
import FatLossCautionSheet from '../../components/profile/FatLossCautionSheet';
import GoalField from '../../components/profile/GoalField';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SignOutSheet from '../../components/SignOutSheet';
import { getFatLossCaution } from '../../src/domain/profile';
import { fromProfileFields } from '../../src/domain/profileForm';
import { useToday } from '../../src/hooks/useClock';
import { validateProfileFields } from '../../src/hooks/useProfileForm';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { completeOnboarding } from '../../src/services/profile';
import { useThemedStyles } from '../../src/theme';

const STEPS = [
    { name: 'goal', Fields: GoalField, fieldNames: ['goal'] },
    { name: 'body', Fields: BodyFields, fieldNames: ['heightCm', 'weight', 'birthYear', 'sex'] },
    { name: 'activity', Fields: ActivityLevelField, fieldNames: ['activityLevel'] },
    { name: 'diet', Fields: DietFields, fieldNames: ['otherAllergies'] },
];

const StepIndicator = ({ stepIndex }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const position = { number: stepIndex + 1, total: STEPS.length };

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('profile.onboarding.stepLabel', position)}
            style={styles.indicator}
        >
            {STEPS.map(({ name }, index) => (
                <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
            ))}
            <AppText variant="detail" color="textMedium" isTabular>
                {t('profile.onboarding.step', position)}
            </AppText>
        </View>
    );
};

const OnboardingStepScreen = ({ navigation, route }) => {
    const { stepIndex } = route.params;
    const { name, Fields, fieldNames } = STEPS[stepIndex];
    const { t } = useTranslation();
    const today = useToday();
    const cautionSheet = useSheet();
    const signOutSheet = useSheet();
    const { getValues } = useFormContext();
    const fields = { ...useWatch(), ...getValues() };
    const completion = useServiceMutation(completeOnboarding, {
        onSuccess: () =>
            navigation
                .getParent()
                .reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'PairRing' }] }),
    });

    const errors = validateProfileFields(fields, today);
    const profile = fromProfileFields(fields);
    const caution = name === 'body' ? getFatLossCaution(profile, today) : null;

    const advanceStep = () =>
        stepIndex + 1 < STEPS.length
            ? navigation.push(route.name, { stepIndex: stepIndex + 1 })
            : completion.mutate({ profile, units: fields.units });

    return (
        <Screen
            header={
                <ScreenHeader onBack={stepIndex === 0 ? signOutSheet.open : undefined}>
                    <StepIndicator stepIndex={stepIndex} />
                </ScreenHeader>
            }
            footer={
                <Button
                    title={t('common.actions.continue')}
                    isDisabled={fieldNames.some((fieldName) => errors[fieldName])}
                    isLoading={completion.isPending}
                    onPress={caution ? cautionSheet.open : advanceStep}
                />
            }
        >
            <PageTitle
                title={t(`profile.onboarding.${name}.title`)}
                text={t(`profile.onboarding.${name}.text`)}
            />
            <Fields />
            <FatLossCautionSheet
                caution={caution}
                onContinue={advanceStep}
                {...cautionSheet.props}
            />
            <SignOutSheet {...signOutSheet.props} />
        </Screen>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        indicator: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            marginLeft: 6,
            marginRight: 10,
        },
        segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.outline },
        reached: { backgroundColor: colors.brand },
    });

export default OnboardingStepScreen;
