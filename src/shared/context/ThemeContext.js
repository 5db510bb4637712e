import {createContext, useContext} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {DARK, LIGHT} from '../constants/colors';

const ThemeContext = createContext(LIGHT);

/** Follows the system, unless a screen such as the camera is `alwaysDark`. */
export function ThemeProvider({alwaysDark, children}) {
  const isDark = useColorScheme() === 'dark' || alwaysDark;
  return (
    <ThemeContext value={isDark ? DARK : LIGHT}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export const useColors = () => useContext(ThemeContext);
