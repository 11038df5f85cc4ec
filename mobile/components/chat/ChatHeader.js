import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useSheet } from '../../src/hooks/useSheet';
import { useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import PartyAvatar from '../coaching/PartyAvatar';
import PartyName from '../coaching/PartyName';
import ShareSettingsSheet from '../coaching/ShareSettingsSheet';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';
import Touchable from '../Touchable';
import ConnectionMenu from './ConnectionMenu';

const ChatHeader = ({ connection }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { role } = useAppContext();
    const styles = useThemedStyles(createStyles);
    const sharingSheet = useSheet();
    const isActive = connection.state === 'active';
    const canShare = isActive && role === 'member';
    const PartyContainer = isActive ? Touchable : View;

    // With `pop`, a profile that opened this chat is returned to instead of stacked again.
    const openProfile = () =>
        role === 'member'
            ? navigation.navigate(
                  'TrainerDetail',
                  { trainerId: connection.trainerId },
                  { pop: true },
              )
            : navigation.navigate('Client', { connectionId: connection.id }, { pop: true });

    return (
        <View style={styles.header}>
            <ScreenHeader
                trailing={
                    <>
                        {canShare && (
                            <IconButton
                                icon="shield-account-outline"
                                label={t('chat.shareSettings')}
                                onPress={sharingSheet.open}
                            />
                        )}
                        <ConnectionMenu
                            connection={connection}
                            onBlocked={() => navigation.popToTop()}
                        />
                    </>
                }
            >
                <PartyContainer onPress={isActive ? openProfile : undefined} style={styles.party}>
                    <PartyAvatar party={connection.otherParty} size={38} />
                    <View style={styles.texts}>
                        <PartyName party={connection.otherParty} numberOfLines={1} />
                        <AppText variant="detail" color="textMedium" numberOfLines={1}>
                            {t(`chat.subtitles.${isActive ? role : 'ended'}`)}
                        </AppText>
                    </View>
                </PartyContainer>
            </ScreenHeader>
            {canShare && <ShareSettingsSheet connection={connection} {...sharingSheet.props} />}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        header: { borderBottomWidth: 1, borderBottomColor: colors.outline },
        party: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 2 },
        texts: { flex: 1 },
    });

export default ChatHeader;
