import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

const RecipeSteps = ({ steps }) => (
    <Card style={styles.card}>
        {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
                <IconTile size={28}>
                    <AppText variant="detailStrong" color="brand" maxFontSizeMultiplier={1.3}>
                        {index + 1}
                    </AppText>
                </IconTile>
                <AppText style={styles.text}>{step}</AppText>
            </View>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: 16 },
    step: { flexDirection: 'row', gap: 12 },
    text: { flex: 1, paddingTop: 3 },
});

export default RecipeSteps;
