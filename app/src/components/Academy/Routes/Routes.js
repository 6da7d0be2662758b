import { useNavigation } from '@react-navigation/native';

import ScheduledRoute from './ScheduledRoute.js';
import { useT } from '../../../state/language.js';
import { useServerData } from '../../../state/server.js';
import PagedList from '../../Shared/PagedList.js';

const Routes = () => {
  const t = useT();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useServerData('/routes')}
      empty={{ icon: 'map-marker-path', text: t('academy.route.none') }}
      renderCard={(route) => (
        <ScheduledRoute
          route={route}
          onPress={() => navigation.navigate('Route', { id: route.id })}
        />
      )}
    />
  );
};

export default Routes;
