import { patchAccount, putRegistration } from '../api/account';
import { renewToken, requestCode, revokeToken, verifyCode } from '../api/auth';
import { reportError } from './crashReports';
import { closeSession, createSessionApi, openSession, updateSession } from './session';

const RESEND_SECONDS = 60;

/** Returns the seconds until another code can be requested. */
export const sendSignInCode = async (context, email) => {
    try {
        await requestCode(createSessionApi(context), email);
        return RESEND_SECONDS;
    } catch (error) {
        // A code was sent within the last minute, and it is still valid.
        if (error.code === 'code_already_sent') {
            return error.details.retryAfterSeconds;
        }
        throw error;
    }
};

export const signIn = async (context, { email, code }) =>
    openSession(context, await verifyCode(createSessionApi(context), { email, code }));

export const registerAccount = async (context, registration) => {
    const session = context.sessionStore.getState();
    const account = await putRegistration(createSessionApi(context, session), registration);
    await openSession(context, { token: session.token, account });
};

export const renameAccount = async (context, displayName) =>
    updateSession(context, { account: await patchAccount(context.api, { displayName }) });

export const renewSession = async (context) =>
    updateSession(context, await renewToken(context.api));

/** Works offline: a token that cannot be revoked is still removed from the phone. */
export const signOut = async (context) => {
    const api = createSessionApi(context, context.sessionStore.getState());
    await closeSession(context);
    revokeToken(api).catch((error) => reportError(context, error));
};
