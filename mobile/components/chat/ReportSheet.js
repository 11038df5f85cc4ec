import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useServiceMutation } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import { reportAccount } from '../../src/services/chat/connections';
import { createLengthValidator } from '../../src/utils/coachingText';
import { getFirstName } from '../../src/utils/format';
import { normalizeText } from '../../src/utils/text';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ChipSelector from '../ChipSelector';
import FieldError from '../FieldError';
import FormField from '../FormField';

const MAX_DETAILS_LENGTH = 1000;
const COMMON_REASONS = ['harassment', 'inappropriate_content', 'spam'];
const REASONS_BY_REPORTER_ROLE = {
    member: [...COMMON_REASONS, 'unsafe_advice', 'false_credentials', 'other'],
    trainer: [...COMMON_REASONS, 'other'],
};

/** The form keeps its values while the sheet is closed, until the report is sent. */
const ReportSheet = ({ party, isVisible, onClose }) => {
    const { t } = useTranslation();
    const { role } = useAppContext();
    const showToast = useToast();
    const name = getFirstName(party.displayName);
    const { control, handleSubmit, reset } = useForm({
        mode: 'onChange',
        defaultValues: { reason: null, details: '' },
    });
    const reasonController = useController({
        control,
        name: 'reason',
        rules: { required: t('chat.report.reasonRequired') },
    });
    const { mutate, isPending } = useServiceMutation(reportAccount, {
        onSuccess: () => {
            onClose();
            reset();
            showToast(t('chat.report.done'));
        },
    });

    const submitReport = handleSubmit(({ reason, details }) =>
        mutate({ accountId: party.id, reason, details: normalizeText(details) }),
    );

    return (
        <BottomSheet
            isVisible={isVisible}
            onClose={onClose}
            title={t('chat.report.option', { name })}
            text={t('chat.report.text', { name })}
            footer={
                <Button
                    title={t('chat.report.send')}
                    isLoading={isPending}
                    onPress={submitReport}
                />
            }
        >
            <ChipSelector
                label={t('chat.report.reason')}
                options={REASONS_BY_REPORTER_ROLE[role].map((value) => ({
                    value,
                    label: t(`chat.report.reasons.${value}`),
                }))}
                value={reasonController.field.value}
                onChange={reasonController.field.onChange}
            />
            <FieldError message={reasonController.fieldState.error?.message} />
            <FormField
                control={control}
                name="details"
                label={t('chat.report.details')}
                rules={{ validate: createLengthValidator(MAX_DETAILS_LENGTH) }}
                multiline
            />
        </BottomSheet>
    );
};

export default ReportSheet;
