import { formatPhone } from '@majung/rules/phone';

import NotificationsCard from './components/NotificationsCard.js';
import SignOut from './components/SignOut.js';
import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useUser } from '../../state/session.js';
import { useSettings } from '../../state/settings.js';
import Card from '../Shared/Card.js';
import Choice from '../Shared/Choice.js';
import IconCircle from '../Shared/IconCircle.js';
import Row from '../Shared/Row.js';
import Screen from '../Shared/Screen.js';
import SwitchRow from '../Shared/SwitchRow.js';
import Text from '../Shared/Text.js';

// Each is named in itself, so that it can be found from the other.
const LANGUAGES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

/** The account, the language, alerts and sign-out, for both roles. */
const Settings = ({ navigation }) => {
  const t = useT();
  const { settings, services } = useCore();
  const { language, speech } = useSettings();
  const user = useUser();
  if (!user) return null;

  return (
    <Screen back title={t('common.settings')}>
      <Card flush>
        <Row
          left={<IconCircle icon="account" tone="brand" />}
          title={t(`settings.who.${user.role}`, { name: user.displayName })}
          detail={`${user.academyName}\n${formatPhone(user.phone)}`}
        />
      </Card>
      <Card>
        <Choice
          label={t('settings.language')}
          options={LANGUAGES}
          value={language}
          onChange={(chosen) => settings.update({ language: chosen })}
        />
      </Card>
      <NotificationsCard role={user.role} />
      {user.role === 'driver' && (
        <Card flush>
          <SwitchRow
            icon="volume-high"
            title={t('settings.speech')}
            detail={t('settings.speechDetail')}
            value={speech}
            onChange={(chosen) => settings.update({ speech: chosen })}
          />
          <Row
            chevron
            left={<IconCircle icon="steering" />}
            title={t('ready.title')}
            detail={t('settings.readyDetail')}
            onPress={() => navigation.navigate('Ready')}
          />
        </Card>
      )}
      <SignOut />
      <Text variant="caption" tone="muted" center>
        {t('common.appName')} {services.system.version}
      </Text>
    </Screen>
  );
};

export default Settings;
