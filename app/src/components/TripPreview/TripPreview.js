import PreviewStops from './components/PreviewStops.js';
import { useFormat, useT } from '../../state/language.js';
import { useTodaysRoutes } from '../../state/routes.js';
import DeniedBanner from '../Ready/DeniedBanner.js';
import StartButton from '../Ready/StartButton.js';
import EmptyState from '../Shared/EmptyState.js';
import MapScreen from '../Shared/MapScreen.js';
import RouteCircle from '../Shared/RouteCircle.js';
import Screen from '../Shared/Screen.js';
import SheetHeading from '../Shared/SheetHeading.js';
import TopBar from '../Shared/TopBar.js';
import PlanMap from '../Trip/PlanMap.js';

/** A route before its trip: the path, the stops, and who will not be riding. */
const TripPreview = ({ navigation, route: { params } }) => {
  const t = useT();
  const format = useFormat();
  const route = useTodaysRoutes().routes.find(({ id }) => id === params.routeId);

  if (!route) {
    return (
      <Screen back title={t('routes.today')}>
        <EmptyState icon="calendar-remove" text={t('routes.gone')} />
      </Screen>
    );
  }
  const { id, name, number, direction, plannedStart, stops, students } = route;
  return (
    <MapScreen
      sheetShare={0.52}
      map={<PlanMap plan={route} number={number} />}
      top={
        <>
          <TopBar title={name} left={<RouteCircle number={number} />} onBack={navigation.goBack} />
          <DeniedBanner />
        </>
      }
      header={
        <SheetHeading
          above={`${t('common.stopCount', { count: stops.length })} · ${t('common.studentCount', { count: students.length })}`}
          title={`${format.time(plannedStart)} ${t(`common.direction.${direction}`)}`}
        />
      }
      footer={
        <StartButton wish={{ kind: 'service', routeId: id }} label={t('routes.startTrip')} />
      }>
      <PreviewStops route={route} />
    </MapScreen>
  );
};

export default TripPreview;
