import Count from './Count.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { makeStyles } from '../../styles/theme.js';

/** A raised pill that floats over the map, with a red `count` when that is above zero. */
const Chip = ({ icon, label, spokenLabel, tone, count, ...rest }) => {
  const styles = useStyles();
  return (
    <Touchable label={spokenLabel} style={styles.chip} {...rest}>
      {icon && <Icon name={icon} tone={tone} />}
      {label && (
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      )}
      <Count count={count} />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, space, size, radius, shadow }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.drivingTouch,
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
}));

export default Chip;
