import { View } from 'react-native';

import { makeStyles } from '../../styles/theme.js';

/** Chips, tags or buttons side by side, on as many lines as they need. */
const Wrap = ({ style, ...rest }) => {
  const styles = useStyles();
  return <View style={[styles.wrap, style]} {...rest} />;
};

const useStyles = makeStyles(({ space }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));

export default Wrap;
