/** A route handler throws this to answer with an error response. */
export class Refusal extends Error {
    constructor(status, code, headers = {}) {
        super(`Refused with ${status} ${code}`);
        this.response = { status, headers, data: { code, detail: this.message } };
    }
}
