import { NavigationContainer } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Navigator from './src/Navigator.js';
import { navigationRef } from './src/navigation.js';
import StateProvider from './src/state/StateProvider.js';
import ThemeProvider from './src/styles/ThemeProvider.js';

const App = ({ core }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <StateProvider core={core}>
        <NavigationContainer ref={navigationRef} documentTitle={{ enabled: false }}>
          <ThemeProvider>
            <Navigator />
          </ThemeProvider>
        </NavigationContainer>
      </StateProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
