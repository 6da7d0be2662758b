import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useFormat, useT } from '../../../state/language.js';
import { useOffer } from '../../../state/trip.js';
import StartButton from '../../Ready/StartButton.js';
import Card from '../../Shared/Card.js';
import Confirm from '../../Shared/Confirm.js';
import IconCircle from '../../Shared/IconCircle.js';
import Inset from '../../Shared/Inset.js';
import Row from '../../Shared/Row.js';

/** Offers the driver's trip that another phone, or an earlier install, left running. */
const RunningElsewhere = () => {
  const t = useT();
  const format = useFormat();
  const offer = useOffer();
  const end = useAction(useCore().trips.endOffer);
  if (!offer) return null;

  const { kind, plan, startedAt } = offer;
  return (
    <Card flush>
      <Row
        left={<IconCircle icon="cellphone-link" tone="warn" />}
        title={t(`routes.elsewhere.${kind}`)}
        detail={`${plan.routeName} · ${format.time(startedAt)}`}
      />
      <Inset tight>
        {kind === 'service' && (
          <StartButton wish={{ kind: 'offer' }} label={t('routes.elsewhere.accept')} />
        )}
        <Confirm danger topic="routes.elsewhere.end" action={end} />
      </Inset>
    </Card>
  );
};

export default RunningElsewhere;
