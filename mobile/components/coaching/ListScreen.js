import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../src/theme/tokens';
import Screen from '../Screen';

/** A `Screen` whose `children` scroll above a FlashList, which takes the remaining props. */
const ListScreen = ({ header, isRefreshing, children, ...listProps }) => (
    <Screen header={header} isScrollable={false}>
        <FlashList
            ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
            contentContainerStyle={styles.content}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={isRefreshing}
            showsVerticalScrollIndicator={false}
            {...listProps}
        />
    </Screen>
);

const styles = StyleSheet.create({
    content: { paddingHorizontal: sizes.margin, paddingBottom: sizes.margin },
    listHeader: { gap: sizes.gap, paddingTop: 4, paddingBottom: sizes.gap },
});

export default ListScreen;
