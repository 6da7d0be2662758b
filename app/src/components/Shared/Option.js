import Row from './Row.js';
import { makeStyles } from '../../styles/theme.js';

/** One of the answers in a dialog, as an outlined row. */
const Option = (props) => {
  const styles = useStyles();
  return <Row style={styles.option} {...props} />;
};

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  option: {
    paddingHorizontal: space.md,
    borderWidth: size.border,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
}));

export default Option;
