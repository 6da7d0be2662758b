import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Card from '../../Shared/Card.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import Row from '../../Shared/Row.js';

/** One trip in a list. */
const TripCard = ({ trip }) => {
  const navigation = useNavigation();
  return (
    <Card flush onPress={() => navigation.navigate('DirectorTrip', { tripId: trip.id })}>
      <Row
        chevron
        left={<RouteCircle number={trip.routeNumber} />}
        title={trip.routeName}
        detail={trip.driverName}
      />
    </Card>
  );
};

export default memo(TripCard);
