import { useState } from 'react';

import MarkedStopDialog from './MarkedStopDialog.js';
import { useT } from '../../../state/language.js';
import Icon from '../../Shared/Icon.js';
import Inset from '../../Shared/Inset.js';
import Text from '../../Shared/Text.js';
import StopRow from '../../Trip/StopRow.js';

/** The stops marked so far. A tap renames or removes one. */
const MarkedStops = ({ stops, newestFirst }) => {
  const t = useT();
  const [chosen, choose] = useState(null);
  const rows = stops.map((stop, i) => (
    <StopRow
      key={stop.id}
      number={i + 1}
      title={stop.name}
      right={<Icon name="pencil" tone="muted" />}
      onPress={() => choose(stop)}
    />
  ));
  return (
    <>
      {newestFirst ? rows.reverse() : rows}
      {newestFirst && stops.length === 0 && (
        <Inset>
          <Text tone="muted">{t('recording.steps.mark.detail')}</Text>
        </Inset>
      )}
      {chosen && <MarkedStopDialog stop={chosen} onClose={() => choose(null)} />}
    </>
  );
};

export default MarkedStops;
