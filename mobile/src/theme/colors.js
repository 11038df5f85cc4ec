export const LIGHT_COLORS = {
    background: '#F6F5FA',
    surface: '#FFFFFF',
    surfaceVariant: '#EFEDF6',
    outline: '#E5E2EF',
    textHigh: '#17141F',
    textMedium: '#57526A',
    textLow: '#6A657E',
    brand: '#5B21E6',
    onBrand: '#FFFFFF',
    info: '#095CC2',
    positive: '#096E4B',
    warning: '#944F00',
    danger: '#B8213D',
    // For graphics only: these lack the contrast that text needs.
    sleep: '#4B50DC',
    heart: '#E5356D',
    activity: '#E8650F',
    awake: '#E8963A',
    rem: '#1FA5D6',
    light: '#6C7BF2',
    deep: '#4326B8',
    protein: '#7A45F0',
    carbs: '#0A7FD0',
    fat: '#C77700',
};

/** Status text needs dark colours on a light ground. Rings, bars and tints use brighter ones. */
export const LIGHT_FILLS = {
    ...LIGHT_COLORS,
    positive: '#0E9F6E',
    warning: '#D98200',
    danger: '#E0334F',
};

export const DARK_COLORS = {
    background: '#0C0B10',
    surface: '#18161F',
    surfaceVariant: '#24212F',
    outline: '#292635',
    textHigh: '#F4F2FA',
    textMedium: '#B4AFC5',
    textLow: '#918BA6',
    brand: '#B79BFF',
    onBrand: '#1A0B45',
    info: '#5DB8FF',
    positive: '#46DFA4',
    warning: '#FFBE55',
    danger: '#FF7085',
    sleep: '#929CFF',
    heart: '#FF7399',
    activity: '#FF9F57',
    awake: '#FFC57A',
    rem: '#5FD3FA',
    light: '#7F8DFF',
    deep: '#7446F5',
    protein: '#B79BFF',
    carbs: '#5DB8FF',
    fat: '#FFBE55',
};

/** For content on the hero gradient, in both appearances. */
export const HERO_COLORS = {
    ...DARK_COLORS,
    surface: '#4517BE',
    surfaceVariant: '#FFFFFF24',
    outline: '#FFFFFF2E',
    textHigh: '#FFFFFF',
    textMedium: '#F1EBFF',
    textLow: '#F1EBFF',
    brand: '#FFFFFF',
    onBrand: '#4517BE',
    positive: '#5CF2B8',
    warning: '#FFCB70',
    danger: '#FF9DAB',
};

export const HERO_GRADIENT = ['#7B3FF5', '#4517BE', '#1D0F5E'];

const TINT_ALPHA = '21';

export const getTint = (color) => `${color}${TINT_ALPHA}`;
