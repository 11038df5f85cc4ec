import { useDebouncedValue } from './useDebouncedValue';

const ERROR_DELAY_MS = 700;

/** Delays a new error, so that none flashes for the '1' of '180'. It clears at once. */
export const useFieldError = ({ fieldState, formState }) => {
    const message = fieldState.error?.message;
    const delayedMessage = useDebouncedValue(message, ERROR_DELAY_MS);
    return formState.isSubmitted || delayedMessage ? message : undefined;
};
