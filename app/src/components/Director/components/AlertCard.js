import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import AlertActions from './AlertActions.js';
import { useFormat, useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Card from '../../Shared/Card.js';
import IconCircle from '../../Shared/IconCircle.js';
import Row from '../../Shared/Row.js';
import Text from '../../Shared/Text.js';

const LOOKS = {
  may_be_aboard: { icon: 'bus-alert', tone: 'danger' },
  not_boarded: { icon: 'account-alert', tone: 'warn' },
  stop_skipped: { icon: 'debug-step-over', tone: 'warn' },
};

/** One alert: what happened to whom and where. It opens the trip. */
const AlertCard = ({ alert }) => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { kind, tripId, students, routeName, stopName, createdAt } = alert;
  return (
    <Card flush>
      <Row
        chevron
        left={<IconCircle {...LOOKS[kind]} />}
        title={t(`messages.alerts.${kind}`)}
        detail={
          <>
            <Text>{students.map(({ name }) => name).join(', ')}</Text>
            <Text variant="caption" tone="muted">
              {[routeName, stopName, format.time(createdAt)].join(' · ')}
            </Text>
          </>
        }
        onPress={() => navigation.navigate('DirectorTrip', { tripId })}
      />
      <View style={styles.actions}>
        <AlertActions alert={alert} />
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ space }) => ({
  actions: { padding: space.lg, paddingTop: 0 },
}));

export default memo(AlertCard);
