import { AxiosError } from 'axios';
import { v4 as createUuid } from 'uuid';

import {
    findRequestViolation,
    findResponseViolation,
    getOperation,
    getSuccessStatus,
} from './contract';
import { Refusal } from './refusal';
import { ROUTE_FACTORIES } from './routes';

const matchRoute = (routeNames, { method, url }) => {
    for (const routeName of routeNames) {
        const pattern = new RegExp(`^${routeName.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
        const match = pattern.exec(`${method.toUpperCase()} ${url}`);
        if (match) {
            return { routeName, params: { ...match.groups } };
        }
    }
    throw new Error(`The API fake has no route for ${method} ${url}`);
};

/**
 * An in-memory server behind axios. It checks each request and reply against openapi.json and
 * collects the differences in `contractViolations`. It is offline when the device is, waits for
 * `latencyMs`, and answers with `refusals[routeName]` while that is set.
 */
export const createFakeServer = ({ clock, deviceStore }) => {
    const server = {
        baseUrl: 'https://api.test',
        clock,
        deviceStore,
        latencyMs: 0,
        refusals: {},
        requests: [],
        contractViolations: [],
        accounts: [],
        accountsByToken: new Map(),
    };

    server.createSession = ({
        email = `${createUuid()}@example.com`,
        role = 'member',
        displayName = 'Sam Rivera',
    } = {}) => {
        let account = server.accounts.find((candidate) => candidate.email === email);
        if (!account) {
            account = {
                id: createUuid(),
                email,
                role,
                displayName,
                createdAt: new Date(clock.getTime()).toISOString(),
            };
            server.accounts.push(account);
        }
        const token = createUuid();
        server.accountsByToken.set(token, account);
        return { token, account: { ...account } };
    };

    const handleRequest = (config) => {
        const { routeName, params } = matchRoute(Object.keys(server.routes), config);
        const [method, path] = routeName.split(' ');
        const recordViolation = (violation) =>
            violation && server.contractViolations.push(`${routeName}: ${violation}`);
        const token = config.headers.Authorization?.replace('Bearer ', '');
        const account = server.accountsByToken.get(token);
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const request = { routeName, params, query: config.params ?? {}, body };

        server.requests.push(request);
        recordViolation(findRequestViolation(method, path, body));
        if (server.refusals[routeName]) {
            throw server.refusals[routeName];
        }
        if (getOperation(method, path).security && !account) {
            throw new Refusal(401, 'unauthorized');
        }
        const data = server.routes[routeName]({ ...request, account, token });
        recordViolation(findResponseViolation(method, path, data));
        return {
            status: Number(getSuccessStatus(method, path)),
            headers: {},
            config,
            data: JSON.stringify(data),
        };
    };

    server.httpAdapter = async (config) => {
        if (server.latencyMs > 0) {
            await new Promise((resolve) =>
                setTimeout(resolve, Math.min(server.latencyMs, config.timeout)),
            );
        }
        if (!deviceStore.getState().isOnline || server.latencyMs > config.timeout) {
            throw new AxiosError('No response', AxiosError.ERR_NETWORK, config);
        }
        try {
            return handleRequest(config);
        } catch (error) {
            throw error instanceof Refusal
                ? new AxiosError(error.message, undefined, config, null, error.response)
                : error;
        }
    };

    server.routes = Object.assign(
        {},
        ...ROUTE_FACTORIES.map((createRoutes) => createRoutes(server)),
    );
    return server;
};
