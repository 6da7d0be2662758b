import { dayIn } from '@majung/rules/day';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import TripCard from './components/TripCard.js';
import { useNow } from '../../state/clock.js';
import { useFormat, useT } from '../../state/language.js';
import { usePagedServerData } from '../../state/server.js';
import { useUser } from '../../state/session.js';
import { makeStyles } from '../../styles/theme.js';
import Card from '../Shared/Card.js';
import IconButton from '../Shared/IconButton.js';
import NameSearch from '../Shared/NameSearch.js';
import PagedList from '../Shared/PagedList.js';
import Screen from '../Shared/Screen.js';
import Text from '../Shared/Text.js';

/** A day's trips, or only those that carried a certain student. */
const EarlierTrips = () => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const today = dayIn(useUser()?.timezone, useNow(60_000));
  const [day, setDay] = useState(today);
  const [typed, setTyped] = useState('');
  const student = typed.trim() || undefined;
  const trips = usePagedServerData('/trips', { day, student });
  const step = (days) => () =>
    setDay(formatISO(addDays(parseISO(day), days), { representation: 'date' }));

  const header = (
    <Card>
      <View style={styles.days}>
        <IconButton icon="chevron-left" label={t('director.dayBefore')} onPress={step(-1)} />
        <Text role="heading" aria-level={2} variant="heading" center>
          {format.day(day)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('director.dayAfter')}
          disabled={day >= today}
          onPress={step(1)}
        />
      </View>
      <NameSearch value={typed} onChangeText={setTyped} />
    </Card>
  );

  return (
    <Screen back scroll={false} title={t('director.earlierTrips')}>
      <PagedList
        query={trips}
        header={header}
        empty={{
          icon: 'calendar-blank',
          text: t(student ? 'director.noTripsWith' : 'director.noTripsOn', { student }),
        }}
        renderCard={(trip) => <TripCard trip={trip} />}
      />
    </Screen>
  );
};

const useStyles = makeStyles(() => ({
  days: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

export default EarlierTrips;
