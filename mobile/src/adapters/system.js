import { Linking, Platform } from 'react-native';

// iOS has no public link to a system settings page, so the app's own page is the nearest.
const openSystemSettings = (androidAction) =>
    Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();

export const system = {
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    openBluetoothSettings: () => openSystemSettings('android.settings.BLUETOOTH_SETTINGS'),
    openLocationSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
};
