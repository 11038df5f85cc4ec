import { useSheet } from '../../src/hooks/useSheet';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';

/** A row that shows the selected option and opens a sheet with all of them. */
const ChoiceRow = ({ icon, title, options, value, onSelect }) => {
    const sheet = useSheet();

    return (
        <>
            <ListRow
                icon={icon}
                title={title}
                value={options.find((option) => option.value === value).label}
                onPress={sheet.open}
            />
            <OptionSheet
                title={title}
                options={options}
                value={value}
                onSelect={onSelect}
                {...sheet.props}
            />
        </>
    );
};

export default ChoiceRow;
