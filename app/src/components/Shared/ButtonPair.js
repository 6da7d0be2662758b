import { View } from 'react-native';

import Wrap from './Wrap.js';
import { makeStyles } from '../../styles/theme.js';

/** Two buttons that share a line while they fit. The main one is last, and wider. */
const ButtonPair = ({ children: [other, main] }) => {
  const styles = useStyles();
  return (
    <Wrap>
      <View style={styles.other}>{other}</View>
      <View style={styles.main}>{main}</View>
    </Wrap>
  );
};

const useStyles = makeStyles(() => ({
  other: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 3, maxWidth: '100%' },
}));

export default ButtonPair;
