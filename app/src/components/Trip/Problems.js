import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useProblems } from '../../state/trip.js';
import Banner from '../Shared/Banner.js';

/** What the server has refused for good, each until the driver closes it. */
const Problems = () => {
  const t = useT();
  const { trips } = useCore();
  return useProblems().map(({ id, what, code, name }) => (
    <Banner
      key={id}
      tone="danger"
      text={`${t(`driving.refused.${what}`, { name })} ${t(`errors.${code}`, { defaultValue: t('driving.refused.tell') })}`}
      onClose={() => trips.dismissProblem(id)}
    />
  ));
};

export default Problems;
