import { useController } from 'react-hook-form';

import { useFieldError } from '../src/hooks/useFieldError';
import TextField from './TextField';

/** A `TextField` bound to react-hook-form. `control` is optional below a FormProvider. */
const FormField = ({ control, name, rules, error, ...fieldProps }) => {
    const controller = useController({ control, name, rules });
    const validationError = useFieldError(controller);
    const { ref, value, onChange, onBlur } = controller.field;

    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={validationError ?? error}
            {...fieldProps}
        />
    );
};

export default FormField;
