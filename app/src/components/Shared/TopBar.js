import { View } from 'react-native';

import IconButton from './IconButton.js';
import Text from './Text.js';
import { useT } from '../../state/language.js';
import { makeStyles } from '../../styles/theme.js';

/** The pill at the top of every screen. */
const TopBar = ({ title, left, onBack, right }) => {
  const styles = useStyles();
  const t = useT();
  return (
    <View style={styles.pill}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {left}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={[styles.title, !onBack && !left && styles.alone]}>
        {title}
      </Text>
      {right}
    </View>
  );
};

const useStyles = makeStyles(({ colors, space, size, radius, shadow }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.drivingTouch,
    paddingHorizontal: (size.drivingTouch - size.circle) / 2,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    ...shadow.raised,
  },
  title: { flex: 1, paddingHorizontal: space.md },
  alone: { paddingLeft: space.lg },
}));

export default TopBar;
