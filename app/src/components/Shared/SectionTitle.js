import Text from './Text.js';
import { makeStyles } from '../../styles/theme.js';

/** Names the cards under it. `inset` lines it up with rows, in a sheet. */
const SectionTitle = ({ inset, children }) => {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      style={inset ? styles.inset : styles.title}>
      {children}
    </Text>
  );
};

const useStyles = makeStyles(({ space }) => ({
  title: { paddingTop: space.sm, paddingHorizontal: space.xs },
  inset: { paddingTop: space.lg, paddingBottom: space.xs, paddingHorizontal: space.lg },
}));

export default SectionTitle;
