import { View } from 'react-native';

import Icon from './Icon.js';
import Text from './Text.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

/** A status as a word, an icon and a colour. */
const Tag = ({ icon, label, tone = 'neutral' }) => {
  const styles = useStyles();
  const { tones, size } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} tone={tone} size={size.smallIcon} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ space, radius }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
}));

export default Tag;
