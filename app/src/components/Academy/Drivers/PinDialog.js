import { useT } from '../../../state/language.js';
import SecretDialog from '../components/SecretDialog.js';

const PinDialog = ({ name, issued: { pin, texted }, onClose }) => {
  const t = useT();
  return (
    <SecretDialog
      large
      title={t('academy.pin.title', { name })}
      secret={pin}
      note={t(texted ? 'academy.pin.texted' : 'academy.pin.passOn')}
      message={t('academy.pin.shared', { pin })}
      onClose={onClose}
    />
  );
};

export default PinDialog;
