import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    useTapGesture,
} from 'react-native-gesture-handler';

import { findNearestItem } from './chartLayout';
import ChartTooltip from './ChartTooltip';

const DRAG_THRESHOLD = 8;

/** Holds the active item, so that a drag re-renders this overlay and nothing else. */
const ChartCursor = ({ layout, items, color, formatTooltip, onSelect, testID }) => {
    const [activeItem, setActiveItem] = useState(null);
    const findItem = ({ x }) => findNearestItem(items, layout.scaleX.invert(x));
    const showTooltip = (event) => setActiveItem(findItem(event));
    const hideTooltip = () => setActiveItem(null);

    const handleTap = (event) => {
        const item = findItem(event);
        if (item && onSelect) {
            onSelect(item);
        } else {
            setActiveItem(item === activeItem ? null : item);
        }
    };

    const panGesture = usePanGesture({
        testID,
        disableReanimated: true,
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
        onActivate: showTooltip,
        onUpdate: showTooltip,
        onDeactivate: hideTooltip,
    });
    const tapGesture = useTapGesture({
        disableReanimated: true,
        maxDistance: DRAG_THRESHOLD,
        onActivate: handleTap,
    });
    const gesture = useCompetingGestures(panGesture, tapGesture);

    return (
        <View style={StyleSheet.absoluteFill}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View collapsable={false} style={styles.target}>
                    {items.includes(activeItem) && (
                        <ChartTooltip
                            layout={layout}
                            item={activeItem}
                            color={activeItem.color ?? color}
                            text={formatTooltip(activeItem)}
                        />
                    )}
                </View>
            </GestureDetector>
        </View>
    );
};

const styles = StyleSheet.create({
    target: { flex: 1 },
});

export default ChartCursor;
