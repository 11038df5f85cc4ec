import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import illustrations from '../../assets/food/illustrations.json';
import FoodIllustration from '../../components/meals/FoodIllustration';
import mealContent from '../../src/content/mealContent.json';

const countPaths = (name) =>
    render(<FoodIllustration name={name} size={32} />).UNSAFE_queryAllByType(Path).length;

test('every illustration that the content names is shipped, and no other', () => {
    expect(Object.keys(illustrations).sort()).toEqual(mealContent.illustrations);
});

test('every illustration renders', () => {
    expect(mealContent.illustrations.filter((name) => countPaths(name) === 0)).toEqual([]);
});

test('an unknown name renders the fallback', () => {
    expect(countPaths('dumpling')).toBe(countPaths('pot-of-food'));
});
