import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import AlertActions from './AlertActions.js';
import { useFormat, useT } from '../../../state/language.js';
import Card from '../../Shared/Card.js';
import IconCircle from '../../Shared/IconCircle.js';
import Inset from '../../Shared/Inset.js';
import Row from '../../Shared/Row.js';
import Text from '../../Shared/Text.js';

const LOOKS = {
  may_be_aboard: { icon: 'bus-alert', tone: 'danger' },
  not_boarded: { icon: 'account-alert', tone: 'warn' },
  stop_skipped: { icon: 'debug-step-over', tone: 'warn' },
};

/** One alert: what happened to whom and where. It opens the trip. */
const AlertCard = ({ alert }) => {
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
      <Inset tight>
        <AlertActions alert={alert} />
      </Inset>
    </Card>
  );
};

export default memo(AlertCard);
