import { View } from 'react-native';

import FirstSteps from './components/FirstSteps.js';
import OpenAlerts from './components/OpenAlerts.js';
import RunningTrips from './components/RunningTrips.js';
import { useT } from '../../state/language.js';
import { makeStyles } from '../../styles/theme.js';
import ThreadList from '../Messages/ThreadList.js';
import PendingRecordings from '../Recording/PendingRecordings.js';
import Chip from '../Shared/Chip.js';
import HomeScreen from '../Shared/HomeScreen.js';
import SectionTitle from '../Shared/SectionTitle.js';
import Wrap from '../Shared/Wrap.js';

/** What needs the director's action, then the running trips, then the threads. */
const DirectorHome = ({ navigation }) => {
  const styles = useStyles();
  const t = useT();
  const open = (screen) => () => navigation.navigate(screen);

  const header = (
    <View style={styles.sections}>
      <Wrap>
        <Chip icon="history" label={t('director.earlierTrips')} onPress={open('EarlierTrips')} />
        <Chip icon="school" label={t('academy.title')} onPress={open('Academy')} />
      </Wrap>
      <OpenAlerts />
      <FirstSteps />
      <PendingRecordings />
      <RunningTrips />
      <SectionTitle>{t('messages.title')}</SectionTitle>
    </View>
  );

  return (
    <HomeScreen scroll={false}>
      <ThreadList header={header} />
    </HomeScreen>
  );
};

const useStyles = makeStyles(({ space }) => ({ sections: { gap: space.sm } }));

export default DirectorHome;
