import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePremium } from '../../src/hooks/usePremium';
import { getFirstName } from '../../src/utils/format';
import Button from '../Button';

/** Opens the chat, or the premium offer for a free member. */
const MessageButton = ({ connection, ...buttonProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { requirePremium } = usePremium();

    return (
        <Button
            icon="chat-outline"
            title={t('coaching.messageName', {
                name: getFirstName(connection.otherParty.displayName),
            })}
            onPress={() =>
                requirePremium('messaging', () =>
                    navigation.navigate('Chat', { connectionId: connection.id }, { pop: true }),
                )
            }
            {...buttonProps}
        />
    );
};

export default MessageButton;
