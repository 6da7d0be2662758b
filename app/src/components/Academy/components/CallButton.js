import { formatPhone } from '@majung/rules/phone';

import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';

const CallButton = ({ phone }) => {
  const t = useT();
  const { system } = useCore().services;
  return (
    <Button
      kind="secondary"
      icon="phone"
      label={t('academy.call')}
      spokenLabel={t('academy.callTo', { who: formatPhone(phone) })}
      onPress={() => system.call(phone)}
    />
  );
};

export default CallButton;
