import { useFormat } from '../../../state/language.js';
import { useBus } from '../../../state/trip.js';
import Text from '../../Shared/Text.js';

/** One of the bus's distances, on the yellow header. */
const Distance = ({ of }) => {
  const format = useFormat();
  const metres = useBus()[of];
  return (
    metres !== null && (
      <Text variant="title" tone="onBrand">
        {format.distance(metres)}
      </Text>
    )
  );
};

export default Distance;
