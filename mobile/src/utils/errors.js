/**
 * An expected failure. `code` selects the user's text and `details` fills its placeholders.
 * `message` is for developers and never holds health values or device ids.
 */
export class AppError extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.code = code;
        this.details = details;
    }
}
