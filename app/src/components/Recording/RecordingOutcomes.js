import { useT } from '../../state/language.js';
import { useServerAction, useServerData } from '../../state/server.js';
import Banner from '../Shared/Banner.js';

const TONES = { pending: 'info', approved: 'good', rejected: 'warn' };

/** What has become of the driver's saved recordings. A decision stays until it is closed. */
const RecordingOutcomes = () => {
  const t = useT();
  const { data: recordings = [] } = useServerData('/recordings');
  const close = useServerAction((api, id) => api.post(`/recordings/${id}/seen`));
  return recordings.map(({ id, name, state }) => (
    <Banner
      key={id}
      tone={TONES[state]}
      text={t(`recording.outcome.${state}`, { name })}
      onClose={state !== 'pending' && (() => close.run(id))}
    />
  ));
};

export default RecordingOutcomes;
