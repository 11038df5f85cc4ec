import appSettings from '../app.json';

export const APP_NAME = appSettings.name;
export const SUPPORT_EMAIL = appSettings.supportEmail;

export const getReleaseApiUrl = (apiUrl = appSettings.apiUrl) => {
    if (!apiUrl.startsWith('https://')) {
        throw new Error(`apiUrl in app.json must start with https://, got ${apiUrl}`);
    }
    return apiUrl.replace(/\/+$/, '');
};
