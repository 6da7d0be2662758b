import { View } from 'react-native';

import { makeStyles } from '../../styles/theme.js';

/** Lines other things up with the rows of a sheet or a flush card. `tight` follows a row closely. */
const Inset = ({ tight, children }) => {
  const styles = useStyles();
  return <View style={[styles.inset, tight && styles.tight]}>{children}</View>;
};

const useStyles = makeStyles(({ space }) => ({
  inset: { gap: space.md, padding: space.lg },
  tight: { paddingTop: 0 },
}));

export default Inset;
