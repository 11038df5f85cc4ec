import Share from 'react-native-share';

/** Each function resolves when the share sheet closes, also if the user cancels. */
export const share = {
    shareText: ({ title, text }) => Share.open({ title, message: text, failOnCancel: false }),
};
