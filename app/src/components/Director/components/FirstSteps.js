import { useNavigation } from '@react-navigation/native';

import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useReadiness } from '../../../state/readiness.js';
import { useServerData } from '../../../state/server.js';
import Banner from '../../Shared/Banner.js';

/** What a new director has yet to do: allow alerts, and set the academy up. */
const FirstSteps = () => {
  const t = useT();
  const navigation = useNavigation();
  const { readiness } = useCore();
  const { loaded, notifications } = useReadiness();
  const { data: drivers } = useServerData('/drivers');
  return (
    <>
      {loaded && notifications === 'undetermined' && (
        <Banner
          icon="bell"
          text={t('director.allowAlerts')}
          action={{ label: t('settings.allowNotifications'), onPress: readiness.askNotifications }}
        />
      )}
      {drivers?.length === 0 && (
        <Banner
          icon="school"
          text={t('director.setUp')}
          action={{
            label: t('director.beginSetUp'),
            onPress: () => navigation.navigate('Academy', { tab: 'drivers' }),
          }}
        />
      )}
    </>
  );
};

export default FirstSteps;
