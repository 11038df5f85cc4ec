import {
    ACCESSIBLE,
    STORAGE_TYPE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const getService = (name) => `app.ringside.${name}`;

/** `getItem` resolves null for an absent item and rejects when the keychain fails. */
export const secureStorage = {
    getItem: async (name) => {
        const credentials = await getGenericPassword({ service: getService(name) });
        return credentials ? credentials.password : null;
    },
    setItem: async (name, value) => {
        const result = await setGenericPassword(name, value, {
            service: getService(name),
            // Background sync reads while the phone is locked. The item never leaves this phone.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!result) {
            throw new Error('setGenericPassword returned false');
        }
    },
    removeItem: async (name) => {
        await resetGenericPassword({ service: getService(name) });
    },
};
