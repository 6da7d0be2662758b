import Folded from './Folded.js';
import TripCard from './TripCard.js';
import { useRunningTrips } from '../../../state/director.js';
import { useT } from '../../../state/language.js';
import Card from '../../Shared/Card.js';
import IconCircle from '../../Shared/IconCircle.js';
import Loaded from '../../Shared/Loaded.js';
import Row from '../../Shared/Row.js';
import SectionTitle from '../../Shared/SectionTitle.js';

const isFlagged = ({ flags }) => flags.length > 0;

/** The buses on the road, flagged ones first. */
const RunningTrips = () => {
  const t = useT();
  const query = useRunningTrips();
  const total = query.data?.length;
  return (
    <>
      <SectionTitle>
        {t(total ? 'director.runningTotal' : 'director.running', { total })}
      </SectionTitle>
      <Loaded query={query}>
        {(trips) =>
          total ? (
            <Folded items={trips} isUrgent={isFlagged}>
              {(trip) => <TripCard key={trip.id} trip={trip} />}
            </Folded>
          ) : (
            <Card flush>
              <Row
                left={<IconCircle icon="bus-clock" />}
                title={t('director.noTrips')}
                detail={t('director.noTripsHint')}
              />
            </Card>
          )
        }
      </Loaded>
    </>
  );
};

export default RunningTrips;
