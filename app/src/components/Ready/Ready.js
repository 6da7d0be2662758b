import StartButton from './StartButton.js';
import Checks from './components/Checks.js';
import Disclosure from './components/Disclosure.js';
import { useAction } from '../../state/action.js';
import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useReadiness } from '../../state/readiness.js';
import Button from '../Shared/Button.js';
import Screen from '../Shared/Screen.js';

/** What a trip needs from the phone. Given a `wish`, it ends in that trip's start. */
const Ready = ({ route: { params } }) => {
  const t = useT();
  const { readiness } = useCore();
  const state = useReadiness();
  const agree = useAction(async () => {
    await readiness.agree();
    await readiness.askLocation();
    await readiness.askNotifications();
  });

  const footer = state.agreed ? (
    params && <StartButton {...params} disabled={!state.precise || !state.servicesOn} />
  ) : (
    <Button large icon="check" label={t('ready.agree')} busy={agree.busy} onPress={agree.run} />
  );

  return (
    <Screen back title={t('ready.title')} footer={footer}>
      {!state.agreed && <Disclosure />}
      <Checks />
      {state.agreed && <Disclosure agreed />}
    </Screen>
  );
};

export default Ready;
