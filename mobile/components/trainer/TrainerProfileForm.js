import { useEffect, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toTrainerFields, willUnlistProfile } from '../../src/domain/trainerProfile';
import { usePhotoUri } from '../../src/hooks/usePhotoUri';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { saveTrainerProfile } from '../../src/services/coaching/trainerProfile';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import OfflineBanner from '../OfflineBanner';
import Screen from '../Screen';
import UnsavedChangesGuard from '../UnsavedChangesGuard';
import CertificationFields from './CertificationFields';
import PhotoField from './PhotoField';
import { STATUS_APPEARANCES } from './profileStatuses';
import PublicProfileFields from './PublicProfileFields';

const TrainerProfileForm = ({ profile, header, onSaved }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const reviewSheet = useSheet();
    const scrollRef = useRef(null);
    const form = useForm({
        // The default focuses the first invalid text field, even below another invalid field.
        shouldFocusError: false,
        defaultValues: toTrainerFields(profile, usePhotoUri(profile.photoUrl)),
    });
    const { mutate, isPending, isSuccess } = useServiceMutation(saveTrainerProfile, {
        errorNamespace: 'trainer',
        onSuccess: () => showToast(t('trainer.form.saved')),
    });

    // An effect, so that the guard is released before the screen is left.
    useEffect(() => {
        if (isSuccess) {
            onSaved();
        }
    }, [isSuccess, onSaved]);

    const scrollToError = (errors) => {
        if (errors.displayName || errors.specialties || errors.languages) {
            scrollRef.current.scrollTo({ y: 0 });
        } else if (errors.bio || errors.priceNote) {
            form.setFocus(errors.bio ? 'bio' : 'priceNote');
        } else {
            scrollRef.current.scrollToEnd();
        }
    };
    const submitForm = form.handleSubmit(
        (fields) => (willUnlistProfile(profile, fields) ? reviewSheet.open() : mutate(fields)),
        scrollToError,
    );

    return (
        <FormProvider {...form}>
            <Screen
                header={header}
                scrollRef={scrollRef}
                footer={
                    <Button
                        title={t(
                            profile.status === 'verified'
                                ? 'common.actions.save'
                                : 'trainer.form.submit',
                        )}
                        isLoading={isPending}
                        onPress={submitForm}
                    />
                }
            >
                <OfflineBanner text={t('trainer.profile.offline')} />
                {profile.status === 'incomplete' && (
                    <AppText color="textMedium">{t('trainer.form.intro')}</AppText>
                )}
                {profile.status === 'rejected' && (
                    <Banner {...STATUS_APPEARANCES.rejected} text={profile.rejectionReason} />
                )}
                <PhotoField displayName={profile.displayName} />
                <PublicProfileFields />
                <CertificationFields profile={profile} />
            </Screen>
            <ConfirmSheet
                {...reviewSheet.props}
                title={t('trainer.form.reviewTitle')}
                text={t('trainer.form.reviewText')}
                confirmTitle={t('trainer.form.submit')}
                onConfirm={() => mutate(form.getValues())}
            />
            <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSuccess} />
        </FormProvider>
    );
};

export default TrainerProfileForm;
