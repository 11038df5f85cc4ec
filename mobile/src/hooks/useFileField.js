import { useController } from 'react-hook-form';

import { pickUpload } from '../services/coaching/trainerProfile';
import { formatError } from '../utils/format';
import { useServiceMutation } from './useService';

/** Binds the form field 'photo' or 'certificate' to its picker. Cancelling keeps the value. */
export const useFileField = (name, rules) => {
    const { field, fieldState } = useController({ name, rules });
    const { mutate, error } = useServiceMutation(pickUpload, {
        showsErrorToast: false,
        onSuccess: (pickedFile) => pickedFile && field.onChange(pickedFile),
    });
    return {
        value: field.value,
        errorMessage: error ? formatError(error, 'trainer') : fieldState.error?.message,
        pickFile: () => mutate(name),
        removeFile: () => field.onChange(null),
    };
};
