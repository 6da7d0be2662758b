import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { failureOf } from '../../../api/failure.js';
import { useFormat, useT } from '../../../state/language.js';
import Banner from '../../Shared/Banner.js';
import Failure from '../../Shared/Failure.js';

/** Why a sign-in was refused. A lock says when it will be over. */
const SignInFailure = ({ error }) => {
  const t = useT();
  const format = useFormat();
  const lockedUntil = failureOf(error).body?.pinLockedUntil;
  if (!lockedUntil) return <Failure error={error} />;

  const time = format.time(roundToNearestMinutes(lockedUntil, { roundingMethod: 'ceil' }));
  return <Banner tone="danger" icon="lock" text={t('signIn.locked', { time })} />;
};

export default SignInFailure;
