import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import Card from './Card';
import IconTile from './IconTile';
import ListRow from './ListRow';
import SelectionMark from './SelectionMark';

/** Large radio cards. An option has `value`, `icon`, `color`, `label` and `description`. */
const OptionCards = ({ label, options, value, onChange }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Card
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.card, isSelected && styles.selected]}
                    >
                        <ListRow
                            leading={<IconTile icon={option.icon} color={option.color} size={48} />}
                            title={option.label}
                            subtitle={option.description}
                            trailing={<SelectionMark isSelected={isSelected} />}
                        />
                    </Card>
                );
            })}
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        group: { gap: sizes.gap },
        card: { paddingVertical: 4 },
        selected: {
            borderWidth: 2,
            borderColor: colors.brand,
            paddingVertical: 3,
            paddingHorizontal: 15,
        },
    });

export default OptionCards;
