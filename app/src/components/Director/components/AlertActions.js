import { useCore } from '../../../state/core.js';
import { useResolveAlert } from '../../../state/director.js';
import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';
import ButtonPair from '../../Shared/ButtonPair.js';
import Confirm from '../../Shared/Confirm.js';
import Failure from '../../Shared/Failure.js';

/** Calls the driver, or closes the alert. "May still be aboard" asks before it closes. */
const AlertActions = ({ alert }) => {
  const t = useT();
  const { system } = useCore().services;
  const resolve = useResolveAlert(alert.id);
  const isGrave = alert.kind === 'may_be_aboard';
  return (
    <>
      <ButtonPair>
        {isGrave ? (
          <Confirm topic="director.resolve" action={resolve} />
        ) : (
          <Button
            kind="secondary"
            label={t('director.resolve.label')}
            busy={resolve.busy}
            onPress={resolve.run}
          />
        )}
        <Button
          kind={isGrave ? 'primary' : 'secondary'}
          icon="phone"
          label={t('director.callDriver')}
          onPress={() => system.call(alert.driverPhone)}
        />
      </ButtonPair>
      {!isGrave && <Failure error={resolve.error} />}
    </>
  );
};

export default AlertActions;
