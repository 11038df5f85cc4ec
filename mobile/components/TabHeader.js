import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../src/hooks/useSession';
import AppText from './AppText';
import Avatar from './Avatar';
import Touchable from './Touchable';

/** The avatar opens Settings, and `children` stand at the right. */
const TabHeader = ({ title, subtitle, children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { displayName } = useAccount();

    return (
        <View style={styles.header}>
            <Touchable
                aria-label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
                style={styles.avatar}
            >
                <Avatar name={displayName} size={36} color="brand" />
            </Touchable>
            <View style={styles.titles}>
                <AppText role="heading" variant="heading" numberOfLines={1}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color="textMedium">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 56,
        paddingLeft: 12,
        paddingRight: 8,
        paddingVertical: 4,
    },
    avatar: { alignItems: 'center', justifyContent: 'center' },
    titles: { flex: 1, marginHorizontal: 8 },
});

export default TabHeader;
