import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useTrip, useWaiting } from '../../../state/trip.js';
import Banner from '../../Shared/Banner.js';
import Confirm from '../../Shared/Confirm.js';
import Note from '../../Shared/Note.js';

/** Signs out after a question, and never during a trip. */
const SignOut = () => {
  const t = useT();
  const isDriving = useTrip()?.state === 'active';
  const isWaiting = useWaiting();
  const signOut = useAction(useCore().session.signOut);
  return (
    <>
      <Confirm
        danger
        kind="secondary"
        icon="logout"
        topic="settings.signOut"
        action={signOut}
        disabled={isDriving}>
        {isWaiting && <Banner tone="warn" icon="cloud-upload" text={t('settings.unsent')} />}
      </Confirm>
      {isDriving && <Note center>{t('settings.endTripFirst')}</Note>}
    </>
  );
};

export default SignOut;
