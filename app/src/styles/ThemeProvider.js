import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { FONTS, darkTheme, lightTheme } from './theme.js';
import extraBold from '../../assets/fonts/Pretendard-ExtraBold.otf';
import regular from '../../assets/fonts/Pretendard-Regular.otf';
import semiBold from '../../assets/fonts/Pretendard-SemiBold.otf';

const FILES = {
  [FONTS.regular]: regular,
  [FONTS.medium]: semiBold,
  [FONTS.bold]: extraBold,
  ...MaterialCommunityIcons.font,
};

/** Follows the phone's dark mode. A font that fails to load must not keep a driver from a trip. */
const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [loaded, failed] = useFonts(FILES);
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      {loaded || failed ? children : null}
    </PaperProvider>
  );
};

export default ThemeProvider;
