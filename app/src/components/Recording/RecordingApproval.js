import Approval from './components/Approval.js';
import { useT } from '../../state/language.js';
import { useServerData } from '../../state/server.js';
import Fetching from '../Shared/Fetching.js';

/** A saved recording, for the director to approve or reject. */
const RecordingApproval = ({ route: { params } }) => {
  const t = useT();
  const recording = useServerData(`/recordings/${params.recordingId}`);
  const drivers = useServerData('/drivers');
  const awaited = [recording, drivers].find(({ data }) => !data);
  if (awaited) return <Fetching title={t('recording.title')} query={awaited} />;
  return <Approval recording={recording.data} drivers={drivers.data} />;
};

export default RecordingApproval;
