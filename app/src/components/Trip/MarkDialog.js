import { isServed } from '@majung/rules/boarding';

import { useT } from '../../state/language.js';
import BoardingTag from '../Shared/BoardingTag.js';
import Button from '../Shared/Button.js';
import Dialog from '../Shared/Dialog.js';
import Failure from '../Shared/Failure.js';
import IconCircle from '../Shared/IconCircle.js';
import Option from '../Shared/Option.js';
import { BOARDING_LOOKS } from '../Shared/statusLooks.js';

/** What a student can be marked as. `statuses` are the choices, where `expected` undoes a mark. */
const MarkDialog = ({ student, status, statuses, action, onClose, children }) => {
  const t = useT();
  const choices = statuses.filter((choice) => choice !== status);
  const effectOf = (choice) =>
    isServed(status) && choice !== 'expected' ? `corrects.${choice}` : choice;
  return (
    <Dialog
      title={student.name}
      onClose={onClose}
      actions={<Button large kind="quiet" label={t('common.close')} onPress={onClose} />}>
      <BoardingTag status={status} />
      {children}
      {choices.map((choice) => (
        <Option
          key={choice}
          left={
            <IconCircle
              {...BOARDING_LOOKS[choice]}
              {...(choice === 'expected' && { icon: 'undo' })}
            />
          }
          title={t(`driving.mark.${choice}`)}
          detail={t(`driving.markEffect.${effectOf(choice)}`)}
          disabled={action.busy}
          onPress={() => action.run(choice, onClose)}
        />
      ))}
      <Failure error={action.error} />
    </Dialog>
  );
};

export default MarkDialog;
