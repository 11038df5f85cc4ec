const IDENTIFIER_PATTERN = /^[A-Za-z][\w./-]{0,63}$/;
const FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

/** Copies the name, code and stack frames of a thrown value. Its message can hold health data. */
export const redactError = (thrownValue) => {
    const {
        name,
        code,
        message,
        stack = '',
    } = thrownValue instanceof Error ? thrownValue : { name: 'NonErrorValue' };
    const summary = [name, code].filter((part) => IDENTIFIER_PATTERN.test(part ?? '')).join(' ');
    const frames = stack
        .replace(message, '')
        .split('\n')
        .filter((line) => FRAME_PATTERN.test(line));
    return Object.assign(new Error(summary), { stack: [summary, ...frames].join('\n') });
};
