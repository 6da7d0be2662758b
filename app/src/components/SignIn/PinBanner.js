import { useState } from 'react';

import SignInForm from './SignInForm.js';
import { useT } from '../../state/language.js';
import { useNeedsPin } from '../../state/session.js';
import Banner from '../Shared/Banner.js';
import Button from '../Shared/Button.js';
import Dialog from '../Shared/Dialog.js';

/** Asks for the PIN without covering a trip, so that the driver can answer once the bus stands. */
const PinBanner = () => {
  const t = useT();
  const needsPin = useNeedsPin();
  const [isOpen, setOpen] = useState(false);
  if (isOpen && !needsPin) setOpen(false);
  if (!needsPin) return null;

  const close = () => setOpen(false);
  return (
    <>
      <Banner
        tone="warn"
        icon="lock"
        text={t('signIn.neededToSend')}
        action={{ label: t('signIn.enterPin'), large: true, onPress: () => setOpen(true) }}
      />
      <Dialog visible={isOpen} title={t('signIn.againTitle')} onClose={close}>
        <SignInForm />
        <Button large kind="quiet" label={t('signIn.later')} onPress={close} />
      </Dialog>
    </>
  );
};

export default PinBanner;
