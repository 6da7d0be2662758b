import DriverCard from './DriverCard.js';
import PinDialog from './PinDialog.js';
import { useFormat, useT } from '../../../state/language.js';
import { useServerAction, useServerData } from '../../../state/server.js';
import Banner from '../../Shared/Banner.js';
import Confirm from '../../Shared/Confirm.js';
import Failure from '../../Shared/Failure.js';
import Fetching from '../../Shared/Fetching.js';
import Screen from '../../Shared/Screen.js';
import CallButton from '../components/CallButton.js';
import EditButton from '../components/EditButton.js';

/** One driver's account: its state, a new PIN, lifting a lock, and deactivating it. */
const Driver = ({ route: { params } }) => {
  const t = useT();
  const format = useFormat();
  const query = useServerData('/drivers');
  const newPin = useServerAction((api) => api.post(`/drivers/${params.id}/pin`));
  const unlock = useServerAction((api) => api.post(`/drivers/${params.id}/unlock`));
  const deactivate = useServerAction((api) => api.post(`/drivers/${params.id}/deactivate`));
  if (!query.data) return <Fetching title={t('academy.tab.drivers')} query={query} />;

  const driver = query.data.find(({ id }) => id === params.id);
  const { displayName: name, phone, status, driving } = driver;
  const until = driver.pinLockedUntil ?? driver.pinExpiresAt;
  const warning = driving && <Banner tone="warn" text={t('academy.driver.drivingNow')} />;
  return (
    <Screen
      back
      title={name}
      right={<EditButton label={t('academy.driver.edit')} form="DriverForm" params={{ driver }} />}>
      <DriverCard driver={driver} />
      {status !== 'active' && (
        <Banner
          tone={status === 'invited' ? 'info' : 'warn'}
          text={t(
            `academy.driver.why.${status}`,
            until && { day: format.day(until), time: format.time(until) }
          )}
          action={
            status === 'locked' && {
              label: t('academy.driver.unlock'),
              busy: unlock.busy,
              onPress: unlock.run,
            }
          }
        />
      )}
      <Failure error={unlock.error} />
      <CallButton phone={phone} />
      <Confirm icon="key-variant" topic="academy.driver.newPin" values={{ name }} action={newPin}>
        {warning}
      </Confirm>
      {status !== 'deactivated' && (
        <Confirm danger topic="academy.driver.deactivate" values={{ name }} action={deactivate}>
          {warning}
        </Confirm>
      )}
      {newPin.result && <PinDialog name={name} issued={newPin.result} onClose={newPin.reset} />}
    </Screen>
  );
};

export default Driver;
