import { useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import ActivityLevelField from '../../components/profile/ActivityLevelField';
import BodyFields from '../../components/profile/BodyFields';
import DietFields from '../../components/profile/DietFields';
import FatLossCautionSheet from '../../components/profile/FatLossCautionSheet';
import GoalField from '../../components/profile/GoalField';
import NameField from '../../components/profile/NameField';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { getFatLossCaution } from '../../src/domain/profile';
import { fromProfileFields } from '../../src/domain/profileForm';
import { useToday } from '../../src/hooks/useClock';
import { useProfile } from '../../src/hooks/useProfile';
import { useProfileForm } from '../../src/hooks/useProfileForm';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { saveProfileAndName } from '../../src/services/profile';

const ProfileForm = ({ header, profile, onSaved }) => {
    const { t } = useTranslation();
    const today = useToday();
    const showToast = useToast();
    const cautionSheet = useSheet();
    const form = useProfileForm(profile);
    const fields = useWatch({ control: form.control });
    const saving = useServiceMutation(saveProfileAndName, {
        errorNamespace: 'settings.profile',
        onSuccess: () => showToast(t('settings.profile.saved')),
    });

    // Leaves in an effect, because the guard is released only by the render after the save.
    useEffect(() => {
        if (saving.isSuccess) {
            onSaved();
        }
    }, [saving.isSuccess, onSaved]);

    const { errors, isDirty, isSubmitted } = form.formState;
    const caution = getFatLossCaution(fromProfileFields(fields), today);
    const saveFields = () => {
        const values = form.getValues();
        saving.mutate({
            profile: fromProfileFields(values),
            units: values.units,
            displayName: values.displayName,
        });
    };

    return (
        <FormProvider {...form}>
            <Screen
                header={header}
                footer={
                    <>
                        <FieldError message={isSubmitted && Object.values(errors)[0]?.message} />
                        <Button
                            title={t('common.actions.save')}
                            isLoading={saving.isPending}
                            onPress={form.handleSubmit(caution ? cautionSheet.open : saveFields)}
                        />
                    </>
                }
            >
                <NameField hint={t('settings.profile.nameHint')} />
                <SectionHeader title={t('settings.profile.body')} />
                <BodyFields />
                <SectionHeader title={t('profile.fields.goal')} />
                <GoalField />
                <SectionHeader title={t('profile.fields.activityLevel')} />
                <ActivityLevelField />
                <SectionHeader title={t('settings.profile.food')} />
                <DietFields />
                <FatLossCautionSheet
                    caution={caution}
                    onContinue={saveFields}
                    {...cautionSheet.props}
                />
                <UnsavedChangesGuard hasChanges={isDirty && !saving.isSuccess} />
            </Screen>
        </FormProvider>
    );
};

const EditProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { data: profile } = useProfile();
    const header = <ScreenHeader title={t('settings.profile.title')} />;

    return profile === undefined ? (
        <Screen header={header} />
    ) : (
        <ProfileForm header={header} profile={profile} onSaved={navigation.goBack} />
    );
};

export default EditProfileScreen;
