import { useCloseThenRun } from '../src/hooks/useCloseThenRun';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import SelectionMark from './SelectionMark';

/**
 * A single choice when `value` is given, otherwise a menu. An option has `value` and `label`, and
 * optionally `description`, `icon` and `isDestructive`. `onSelect` runs after the sheet has closed.
 */
const OptionSheet = ({ options, value, onSelect, ...sheetProps }) => {
    const { closeThenRun, onHidden } = useCloseThenRun(sheetProps.onClose);
    const getChoiceProps = (isSelected) => ({
        role: 'radio',
        'aria-checked': isSelected,
        trailing: <SelectionMark isSelected={isSelected} />,
    });

    return (
        <BottomSheet onHidden={onHidden} {...sheetProps}>
            <RowGroup isPlain>
                {options.map((option) => (
                    <ListRow
                        key={option.label}
                        icon={option.icon}
                        title={option.label}
                        subtitle={option.description}
                        isDestructive={option.isDestructive}
                        hasChevron={false}
                        onPress={() => closeThenRun(() => onSelect(option.value))}
                        {...(value !== undefined && getChoiceProps(option.value === value))}
                    />
                ))}
            </RowGroup>
        </BottomSheet>
    );
};

export default OptionSheet;
