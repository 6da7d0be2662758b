import { useResolveAlert } from '../../../state/director.js';
import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';

/** Resolves an alert. */
const AlertActions = ({ alert }) => {
  const t = useT();
  const resolve = useResolveAlert(alert.id);
  return (
    <Button
      kind="secondary"
      label={t('director.resolve')}
      busy={resolve.isPending}
      onPress={resolve.mutate}
    />
  );
};

export default AlertActions;
