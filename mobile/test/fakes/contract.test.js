import { createMemberContext } from '../support/context';
import { getOperation } from './api/contract';

test('every route of the API fake exists in openapi.json', async () => {
    const { adapters } = await createMemberContext();

    const unknownRoutes = Object.keys(adapters.server.routes).filter(
        (routeName) => !getOperation(...routeName.split(' ')),
    );

    expect(unknownRoutes).toEqual([]);
});

test('a reply that differs from openapi.json is recorded as a violation', async () => {
    const { adapters, api } = await createMemberContext();
    adapters.server.routes['POST /auth/renew'] = ({ account }) => ({ account });

    await api.post('/auth/renew');

    expect(adapters.server.contractViolations.splice(0)).toEqual([
        "POST /auth/renew: data must have required property 'token'",
    ]);
});
