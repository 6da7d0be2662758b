import { View } from 'react-native';

import Icon from './Icon.js';
import Text from './Text.js';
import { makeStyles, routeColor } from '../../styles/theme.js';

/** A route's number on its colour. A route that is still being recorded has no number. */
const RouteCircle = ({ number }) => {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { backgroundColor: routeColor(number) }]}>
      {number ? (
        <Text variant="heading" tone="onRoute">
          {number}
        </Text>
      ) : (
        <Icon name="map-marker-path" tone="onRoute" />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ size, space, radius }) => ({
  circle: {
    minWidth: size.circle,
    minHeight: size.circle,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default RouteCircle;
