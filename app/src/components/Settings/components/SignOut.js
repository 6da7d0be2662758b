import { useState } from 'react';

import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useTrip, useWaiting } from '../../../state/trip.js';
import Banner from '../../Shared/Banner.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';
import Failure from '../../Shared/Failure.js';
import Text from '../../Shared/Text.js';

/** Signs out after a question, and never during a trip. */
const SignOut = () => {
  const t = useT();
  const isDriving = useTrip()?.state === 'active';
  const isWaiting = useWaiting();
  const signOut = useAction(useCore().session.signOut);
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <>
      <Button
        kind="secondary"
        icon="logout"
        label={t('settings.signOut')}
        disabled={isDriving}
        onPress={() => setAsking(true)}
      />
      {isDriving && (
        <Text variant="caption" tone="muted" center>
          {t('settings.endTripFirst')}
        </Text>
      )}
      <Dialog
        visible={isAsking}
        title={t('settings.signOutQuestion')}
        onClose={close}
        actions={
          <>
            <Button
              kind="danger"
              label={t('settings.signOut')}
              busy={signOut.busy}
              onPress={signOut.run}
            />
            <Button kind="quiet" label={t('common.cancel')} onPress={close} />
          </>
        }>
        <Text tone="muted">{t('settings.signOutDetail')}</Text>
        {isWaiting && <Banner tone="warn" icon="cloud-upload" text={t('settings.unsent')} />}
        <Failure error={signOut.error} />
      </Dialog>
    </>
  );
};

export default SignOut;
