import { formatPhone } from '@majung/rules/phone';

import { useT } from '../../../state/language.js';
import { useServerAction } from '../../../state/server.js';
import Card from '../../Shared/Card.js';
import Confirm from '../../Shared/Confirm.js';
import IconCircle from '../../Shared/IconCircle.js';
import Inset from '../../Shared/Inset.js';
import Row from '../../Shared/Row.js';
import Wrap from '../../Shared/Wrap.js';
import CallButton from '../components/CallButton.js';
import SecretDialog from '../components/SecretDialog.js';

const GuardianCard = ({ guardian: { id, phone, email, language } }) => {
  const t = useT();
  const newLink = useServerAction((api) => api.post(`/guardians/${id}/link`));
  const name = phone ? formatPhone(phone) : email;
  const toldIn = t('academy.guardian.toldIn', {
    language: t(`academy.guardian.languages.${language}`),
  });
  return (
    <Card flush>
      <Row
        left={<IconCircle icon="account-heart" />}
        title={name}
        detail={phone && email ? `${email} · ${toldIn}` : toldIn}
      />
      <Inset tight>
        <Wrap>
          {phone && <CallButton phone={phone} />}
          <Confirm
            icon="link-variant"
            topic="academy.guardian.newLink"
            values={{ name }}
            action={newLink}
          />
        </Wrap>
      </Inset>
      {newLink.result && (
        <SecretDialog
          title={t('academy.guardian.linkTitle')}
          secret={newLink.result.link}
          note={t(newLink.result.sent ? 'academy.guardian.linkSent' : 'academy.guardian.passOn')}
          onClose={newLink.reset}
        />
      )}
    </Card>
  );
};

export default GuardianCard;
