// The app's dev entry. Each branch loads only its own side, so a browser never runs native modules.
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./handset/inBrowser.js');
else require('./handset/onDevClient.js');
