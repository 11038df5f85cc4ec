import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SUPPORT_EMAIL } from '../../src/config';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useToast } from '../../src/hooks/useToast';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const AboutRows = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { system } = useAppContext().adapters;
    const showToast = useToast();

    const openDocument = (documentName) => navigation.navigate('Legal', { documentName });
    const openMailApp = () =>
        system
            .openUrl(`mailto:${SUPPORT_EMAIL}`)
            .catch(() =>
                showToast(t('settings.noMailApp', { email: SUPPORT_EMAIL }), { tone: 'error' }),
            );

    return (
        <RowGroup label={t('settings.about')}>
            <ListRow
                icon="email-outline"
                title={t('settings.contact')}
                subtitle={SUPPORT_EMAIL}
                onPress={openMailApp}
            />
            <ListRow
                icon="file-document-outline"
                title={t('legal.terms.title')}
                onPress={() => openDocument('terms')}
            />
            <ListRow
                icon="lock-outline"
                title={t('legal.privacy.title')}
                onPress={() => openDocument('privacy')}
            />
            <ListRow
                icon="license"
                title={t('settings.licences')}
                onPress={() => navigation.navigate('Licences')}
            />
        </RowGroup>
    );
};

export default AboutRows;
