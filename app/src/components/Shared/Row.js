import { View } from 'react-native';

import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { makeStyles, useInk } from '../../styles/theme.js';

/**
 * A line of a sheet or of a flush card. `right` drops under the title when they do not both fit.
 * `barTone` begins it with a colour bar, and `chevron` shows that it opens another screen.
 */
const Row = ({ left, title, detail, right, barTone, chevron, style, ...rest }) => {
  const styles = useStyles();
  const barColor = useInk(barTone);
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {barTone && <View style={[styles.bar, { backgroundColor: barColor }]} />}
      {left}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {detail && typeof detail === 'string' ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : (
            detail || null
          )}
        </View>
        {right ? <View style={styles.right}>{right}</View> : null}
      </View>
      {chevron && <Icon name="chevron-right" tone="muted" />}
    </Touchable>
  );
};

const useStyles = makeStyles(({ space, size, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.drivingTouch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  bar: { alignSelf: 'stretch', width: size.bar, borderRadius: radius.pill },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexBasis: '52%', gap: space.xxs },
  right: { maxWidth: '100%' },
}));

export default Row;
