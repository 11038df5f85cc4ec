import { createContext, useContext, useMemo } from 'react';

import { DARK_COLORS, HERO_COLORS, LIGHT_COLORS, LIGHT_FILLS } from './colors';
import { fonts, sizes, typography } from './tokens';

const createTheme = (colors, isDark) => ({
    colors,
    fills: isDark ? colors : LIGHT_FILLS,
    isDark,
    fonts,
    sizes,
    typography,
});

const THEMES = {
    light: createTheme(LIGHT_COLORS, false),
    dark: createTheme(DARK_COLORS, true),
    hero: createTheme(HERO_COLORS, true),
};

const ThemeContext = createContext(THEMES.light);

export const ThemeProvider = ({ name, children }) => (
    <ThemeContext value={THEMES[name]}>{children}</ThemeContext>
);

export const useTheme = () => useContext(ThemeContext);

export const useThemedStyles = (createStyles) => {
    const theme = useTheme();
    return useMemo(() => createStyles(theme), [createStyles, theme]);
};
