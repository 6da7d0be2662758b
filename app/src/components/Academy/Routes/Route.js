import { StyleSheet, View } from 'react-native';

import ScheduledRoute from './ScheduledRoute.js';
import { useT } from '../../../state/language.js';
import { useServerAction, useServerData } from '../../../state/server.js';
import Card from '../../Shared/Card.js';
import Confirm from '../../Shared/Confirm.js';
import EmptyState from '../../Shared/EmptyState.js';
import Fetching from '../../Shared/Fetching.js';
import Screen from '../../Shared/Screen.js';
import PlanMap from '../../Trip/PlanMap.js';
import StopRow from '../../Trip/StopRow.js';
import EditButton from '../components/EditButton.js';

/** One route, and its stops with who rides from each. */
const Route = ({ navigation, route: { params } }) => {
  const t = useT();
  const query = useServerData(`/routes/${params.id}`);
  const remove = useServerAction((api) => api.delete(`/routes/${params.id}`));
  const route = query.data;
  if (!route) return <Fetching title={t('academy.tab.routes')} query={query} />;

  const describe = (stop) => {
    const names = route.students.filter(({ stopId }) => stopId === stop.id).map(({ name }) => name);
    return `${t('academy.stop.within', { radiusM: stop.radiusM })} · ${names.join(', ') || t('academy.stop.nobody')}`;
  };

  return (
    <Screen
      back
      title={route.name}
      right={<EditButton label={t('academy.route.edit')} form="RouteForm" params={{ route }} />}>
      <ScheduledRoute route={route} />
      {route.stops.length === 0 ? (
        <EmptyState icon="map-marker-path" text={t('academy.route.howToRecord')} />
      ) : (
        <Card flush>
          <View style={styles.map}>
            <PlanMap plan={route} number={route.number} />
          </View>
          {route.stops.map((stop, i) => (
            <StopRow
              key={stop.id}
              chevron
              number={i + 1}
              title={stop.name}
              detail={describe(stop)}
              onPress={() => navigation.navigate('StopForm', { stop })}
            />
          ))}
        </Card>
      )}
      <Confirm
        danger
        topic="academy.route.remove"
        values={{ name: route.name }}
        action={remove}
        onDone={navigation.goBack}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ map: { aspectRatio: 16 / 10 } });

export default Route;
