import Icon from './Icon';

const SelectionMark = ({ isSelected, color = 'brand' }) => (
    <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={25}
        color={isSelected ? color : 'textLow'}
    />
);

export default SelectionMark;
