import Review from './components/Review.js';
import { useTrip } from '../../state/trip.js';

/** A finished recording, to be saved for the director or thrown away. */
const RecordingReview = () => {
  const trip = useTrip();
  return trip && <Review trip={trip} />;
};

export default RecordingReview;
