import GrowingMap from './components/GrowingMap.js';
import MarkedStops from './components/MarkedStops.js';
import { useAction } from '../../state/action.js';
import { useCore } from '../../state/core.js';
import { useKeepAwake } from '../../state/keepAwake.js';
import { useT } from '../../state/language.js';
import { useTrip } from '../../state/trip.js';
import { makeStyles } from '../../styles/theme.js';
import Distance from '../Driving/components/Distance.js';
import TripTop from '../Driving/components/TripTop.js';
import Button from '../Shared/Button.js';
import Confirm from '../Shared/Confirm.js';
import Failure from '../Shared/Failure.js';
import MapScreen from '../Shared/MapScreen.js';
import SheetHeading from '../Shared/SheetHeading.js';

/** A recording under way, with one large button for each stop. */
const Recording = () => {
  const styles = useStyles();
  const t = useT();
  const { trips } = useCore();
  const trip = useTrip();
  const mark = useAction(trips.markStop);
  const stop = useAction(trips.end);
  useKeepAwake();
  if (!trip) return null;

  const { recordedStops } = trip;
  return (
    <MapScreen
      sheetShare={0.36}
      map={<GrowingMap trip={trip} />}
      top={<TripTop trip={trip} />}
      header={
        <SheetHeading
          above={t('recording.underWay')}
          aside={<Distance of="distanceM" />}
          title={t('recording.marked', { count: recordedStops.length })}
        />
      }
      footer={
        <>
          <Failure error={mark.error} />
          <Button
            large
            icon="map-marker-plus"
            label={t('recording.markStop')}
            onPress={mark.run}
            style={styles.mark}
          />
          <Confirm large icon="stop" topic="recording.stop" action={stop} />
        </>
      }>
      <MarkedStops newestFirst stops={recordedStops} />
    </MapScreen>
  );
};

const useStyles = makeStyles(({ size, space }) => ({
  mark: { minHeight: size.drivingTouch + space.xl },
}));

export default Recording;
