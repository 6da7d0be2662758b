import { useNavigation } from '@react-navigation/native';

import DriverCard from './DriverCard.js';
import { useT } from '../../../state/language.js';
import { useServerData } from '../../../state/server.js';
import PagedList from '../../Shared/PagedList.js';

const Drivers = () => {
  const t = useT();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useServerData('/drivers')}
      empty={{ icon: 'steering', text: t('academy.driver.none') }}
      renderCard={(driver) => (
        <DriverCard
          driver={driver}
          onPress={() => navigation.navigate('Driver', { id: driver.id })}
        />
      )}
    />
  );
};

export default Drivers;
