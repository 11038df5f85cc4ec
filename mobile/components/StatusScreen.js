import { StyleSheet, View, useWindowDimensions } from 'react-native';

import Button from './Button';
import ConcentricCircles from './ConcentricCircles';
import IconTile from './IconTile';
import PageTitle from './PageTitle';
import Screen from './Screen';

/** A full-screen state. Each action holds the props of a button. */
const StatusScreen = ({
    header,
    icon,
    color,
    title,
    text,
    primaryAction,
    secondaryActions = [],
    children,
}) => {
    const artworkSize = Math.min(240, useWindowDimensions().height * 0.28);

    return (
        <Screen
            header={header}
            footer={
                <>
                    <Button {...primaryAction} />
                    {secondaryActions.map((action) => (
                        <Button key={action.title} variant="text" {...action} />
                    ))}
                </>
            }
        >
            <View style={styles.content}>
                <ConcentricCircles size={artworkSize} color={color}>
                    <IconTile icon={icon} color={color} size={artworkSize * 0.35} />
                </ConcentricCircles>
                <PageTitle title={title} text={text} align="center" />
                {children}
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 0.75, justifyContent: 'center', gap: 16, paddingHorizontal: 12 },
});

export default StatusScreen;
