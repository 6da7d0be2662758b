import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import IconCircle from './IconCircle.js';
import Row from './Row.js';
import { makeStyles, useInk } from '../../styles/theme.js';

/** A row with something to switch on or off. */
const SwitchRow = ({ icon, title, detail, value, onChange }) => {
  const styles = useStyles();
  const color = useInk('good');
  return (
    <View style={styles.line}>
      <Row left={<IconCircle icon={icon} />} title={title} detail={detail} style={styles.words} />
      <Switch aria-label={title} color={color} value={value} onValueChange={onChange} />
    </View>
  );
};

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  words: { flex: 1 },
}));

export default SwitchRow;
