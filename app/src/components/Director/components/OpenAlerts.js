import AlertCard from './AlertCard.js';
import Folded from './Folded.js';
import { useOpenAlerts } from '../../../state/director.js';
import { useT } from '../../../state/language.js';
import SectionTitle from '../../Shared/SectionTitle.js';

const isUrgent = ({ kind }) => kind === 'may_be_aboard';

/** The alerts that wait for a director, or nothing. */
const OpenAlerts = () => {
  const t = useT();
  const { data: alerts } = useOpenAlerts();
  if (!alerts?.length) return null;
  return (
    <>
      <SectionTitle>{t('director.needsAction', { total: alerts.length })}</SectionTitle>
      <Folded items={alerts} isUrgent={isUrgent}>
        {(alert) => <AlertCard key={alert.id} alert={alert} />}
      </Folded>
    </>
  );
};

export default OpenAlerts;
