import { useNavigation } from '@react-navigation/native';

import { useOnline } from '../../../state/connection.js';
import { useT } from '../../../state/language.js';
import { useTodaysRoutes } from '../../../state/routes.js';
import Banner from '../../Shared/Banner.js';
import Button from '../../Shared/Button.js';
import EmptyState from '../../Shared/EmptyState.js';
import Spinner from '../../Shared/Spinner.js';
import RouteCard from '../../Trip/RouteCard.js';

/** The routes' cards. With none, nothing here starts a trip. */
const TodaysRoutes = ({ refresh }) => {
  const t = useT();
  const navigation = useNavigation();
  const { status, routes, stale } = useTodaysRoutes();
  const online = useOnline();
  const again = { icon: 'refresh', busy: refresh.busy, onPress: refresh.run };

  if (status === 'loading') return <Spinner />;
  if (status === 'failed') {
    const action = { ...again, label: t('common.retry') };
    return <EmptyState icon="cloud-off-outline" text={t('routes.notLoaded')} action={action} />;
  }
  if (routes.length === 0) {
    const action = { ...again, label: t('routes.checkAgain') };
    return <EmptyState icon="calendar-blank" text={t('routes.none')} action={action} />;
  }
  return (
    <>
      {(stale || !online) && (
        <Banner tone="warn" icon="cloud-off-outline" text={t('routes.offline')} />
      )}
      {routes.map((route) => (
        <RouteCard
          key={route.id}
          route={route}
          onPress={() =>
            navigation.navigate(route.stops.length ? 'TripPreview' : 'RecordingStart', {
              routeId: route.id,
            })
          }
        />
      ))}
      <Button
        kind="secondary"
        icon="map-marker-path"
        label={t('routes.record')}
        onPress={() => navigation.navigate('RecordingStart', {})}
      />
    </>
  );
};

export default TodaysRoutes;
