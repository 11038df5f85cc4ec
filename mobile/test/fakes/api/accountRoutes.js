import { Refusal } from './refusal';

const SIGN_IN_CODE = '123456';

export const createAccountRoutes = (server) => ({
    'POST /auth/code': () => {},
    'POST /auth/verify': ({ body }) => {
        if (body.code !== SIGN_IN_CODE) {
            throw new Refusal(400, 'wrong_code');
        }
        return server.createSession({ email: body.email, role: null, displayName: null });
    },
    'POST /auth/renew': ({ account, token }) => ({ account, token }),
    'DELETE /auth/session': ({ token }) => {
        server.accountsByToken.delete(token);
    },
    'PUT /account/registration': ({ account, body }) =>
        Object.assign(account, { role: body.role, displayName: body.displayName.trim() }),
    'DELETE /account': ({ account, token }) => {
        server.accounts.splice(server.accounts.indexOf(account), 1);
        server.accountsByToken.delete(token);
    },
    'PATCH /account': ({ account, body }) => Object.assign(account, body),
});
