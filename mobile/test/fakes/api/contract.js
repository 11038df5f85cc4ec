import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../../../backend/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'openapi');

const findViolation = (pointerParts, body) => {
    const pointer = [...pointerParts, 'content', 'application/json', 'schema']
        .map((part) => encodeURIComponent(part.replaceAll('/', '~1')))
        .join('/');
    return ajv.validate(`openapi#/paths/${pointer}`, body) ? null : ajv.errorsText();
};

export const getOperation = (method, path) => openApi.paths[path]?.[method.toLowerCase()];

export const getSuccessStatus = (method, path) =>
    Object.keys(getOperation(method, path).responses).find((status) => status.startsWith('2'));

export const findRequestViolation = (method, path, body) =>
    getOperation(method, path).requestBody?.content['application/json']
        ? findViolation([path, method.toLowerCase(), 'requestBody'], body)
        : null;

export const findResponseViolation = (method, path, body) => {
    const status = getSuccessStatus(method, path);
    return status === '204'
        ? null
        : findViolation([path, method.toLowerCase(), 'responses', status], body);
};
