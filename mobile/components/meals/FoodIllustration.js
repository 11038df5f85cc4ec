import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import illustrations from '../../assets/food/illustrations.json';

// For a name that a newer server sends.
const FALLBACK_NAME = 'pot-of-food';

const FoodIllustration = ({ name, size }) => (
    <View aria-hidden>
        <SvgXml
            xml={`<svg viewBox="0 0 32 32">${illustrations[name] ?? illustrations[FALLBACK_NAME]}</svg>`}
            width={size}
            height={size}
        />
    </View>
);

export default FoodIllustration;
