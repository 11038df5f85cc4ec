import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Card from '../components/Card';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { SUPPORT_EMAIL } from '../src/config';

const LegalScreen = ({ route }) => {
    const { t } = useTranslation();
    const { title, sections } = t(`legal.${route.params.documentName}`, {
        returnObjects: true,
        supportEmail: SUPPORT_EMAIL,
    });

    return (
        <Screen header={<ScreenHeader title={title} />}>
            {sections.map((section) => (
                <Card key={section.title} style={styles.section}>
                    <AppText role="heading" variant="section">
                        {section.title}
                    </AppText>
                    <AppText color="textMedium" selectable>
                        {section.text}
                    </AppText>
                </Card>
            ))}
        </Screen>
    );
};

const styles = StyleSheet.create({
    section: { gap: 6 },
});

export default LegalScreen;
