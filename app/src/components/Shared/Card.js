import Touchable from './Touchable.js';
import { makeStyles } from '../../styles/theme.js';

/** A white card. `flush` drops its padding, for a card of rows. */
const Card = ({ flush, style, ...rest }) => {
  const styles = useStyles();
  return <Touchable style={[styles.card, !flush && styles.padded, style]} {...rest} />;
};

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  padded: { gap: space.md, padding: space.lg },
}));

export default Card;
