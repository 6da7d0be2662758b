import { RefreshControl, View } from 'react-native';

import RunningElsewhere from './components/RunningElsewhere.js';
import TodaysRoutes from './components/TodaysRoutes.js';
import { useAction } from '../../state/action.js';
import { useNow } from '../../state/clock.js';
import { useCore } from '../../state/core.js';
import { useFormat, useT } from '../../state/language.js';
import { makeStyles } from '../../styles/theme.js';
import MessagesChip from '../Messages/MessagesChip.js';
import MessagesSheet from '../Messages/MessagesSheet.js';
import RecordingOutcomes from '../Recording/RecordingOutcomes.js';
import HomeScreen from '../Shared/HomeScreen.js';
import Note from '../Shared/Note.js';
import Text from '../Shared/Text.js';
import Wrap from '../Shared/Wrap.js';
import Problems from '../Trip/Problems.js';
import StillSending from '../Trip/StillSending.js';

/** The driver's day. */
const RouteList = () => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const now = useNow(60_000);
  const refresh = useAction(useCore().routes.refresh);
  return (
    <HomeScreen
      refreshControl={<RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />}>
      <Wrap style={styles.heading}>
        <View style={styles.words}>
          <Note>{format.day(now)}</Note>
          <Text role="heading" aria-level={2} variant="title">
            {t('routes.today')}
          </Text>
        </View>
        <MessagesChip />
      </Wrap>
      <Problems />
      <RunningElsewhere />
      <StillSending />
      <RecordingOutcomes />
      <TodaysRoutes refresh={refresh} />
      <MessagesSheet />
    </HomeScreen>
  );
};

const useStyles = makeStyles(({ space }) => ({
  heading: { justifyContent: 'space-between', paddingVertical: space.xs },
  words: { flexShrink: 1, paddingLeft: space.xs },
}));

export default RouteList;
