import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../styles/theme.js';

/** Holds a screen's main action in reach of the thumb, above the home bar. */
const Footer = ({ children }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, space, size }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: size.border, borderColor: colors.line },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));

export default Footer;
