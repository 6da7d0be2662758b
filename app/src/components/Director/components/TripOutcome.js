import { summarise } from '@majung/rules/progress';

import { useT } from '../../../state/language.js';
import Inset from '../../Shared/Inset.js';
import Tag from '../../Shared/Tag.js';
import Wrap from '../../Shared/Wrap.js';
import TripFigures from '../../Trip/TripFigures.js';

/** An ended trip's figures, who ended it, and whether the seats were checked. */
const TripOutcome = ({ trip }) => {
  const t = useT();
  const { kind, plan, progress, startedAt, endedAt, endedBy, seatsChecked } = trip;
  return (
    <Inset>
      <Wrap>
        <Tag icon="flag-checkered" label={t(`director.endedBy.${endedBy}`)} />
        {kind === 'service' && (
          <Tag
            icon="seat-passenger"
            tone={seatsChecked ? 'good' : 'warn'}
            label={t(seatsChecked ? 'director.seatsChecked' : 'director.seatsUnchecked')}
          />
        )}
      </Wrap>
      <TripFigures
        plan={plan}
        summary={summarise(plan, progress)}
        durationMs={Date.parse(endedAt) - Date.parse(startedAt)}
        drivenM={trip.distanceM}
      />
    </Inset>
  );
};

export default TripOutcome;
