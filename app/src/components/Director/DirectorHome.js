import { View } from 'react-native';

import OpenAlerts from './components/OpenAlerts.js';
import RunningTrips from './components/RunningTrips.js';
import { useT } from '../../state/language.js';
import { useUser } from '../../state/session.js';
import { makeStyles } from '../../styles/theme.js';
import ThreadList from '../Messages/ThreadList.js';
import Chip from '../Shared/Chip.js';
import IconButton from '../Shared/IconButton.js';
import IconCircle from '../Shared/IconCircle.js';
import Screen from '../Shared/Screen.js';
import SectionTitle from '../Shared/SectionTitle.js';
import Wrap from '../Shared/Wrap.js';

/** What needs the director's action, then the running trips, then the threads. */
const DirectorHome = ({ navigation }) => {
  const styles = useStyles();
  const t = useT();
  const user = useUser();
  const open = (screen) => () => navigation.navigate(screen);

  const header = (
    <View style={styles.sections}>
      <Wrap>
        <Chip icon="history" label={t('director.earlierTrips')} onPress={open('EarlierTrips')} />
        <Chip icon="school" label={t('director.academy')} onPress={open('Academy')} />
      </Wrap>
      <OpenAlerts />
      <RunningTrips />
      <SectionTitle>{t('messages.title')}</SectionTitle>
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={user?.academyName}
      left={<IconCircle icon="bus-school" tone="brand" />}
      right={<IconButton icon="cog" label={t('common.settings')} onPress={open('Settings')} />}>
      <ThreadList header={header} />
    </Screen>
  );
};

const useStyles = makeStyles(({ space }) => ({ sections: { gap: space.sm } }));

export default DirectorHome;
