// Preferences belong to the phone and are not encrypted. An account's settings are in its database.

const STORAGE_KEY = 'preferences';

export const DEFAULT_PREFERENCES = {
    hasLaunched: false,
    /** @type {'system' | 'light' | 'dark'} */
    appearance: 'system',
    onboardedAccountIds: [],
    hasRequestedNoticePermission: false,
    isCrashReportingEnabled: true,
};

export const loadPreferences = async ({ adapters, preferencesStore }) => {
    const json = await adapters.keyValueStorage.getItem(STORAGE_KEY);
    preferencesStore.setState(JSON.parse(json ?? '{}'));
};

export const savePreferences = async ({ adapters, preferencesStore }, changes) => {
    preferencesStore.setState(changes);
    await adapters.keyValueStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(preferencesStore.getState()),
    );
};
