import { useState } from 'react';

import Button from './Button.js';
import Dialog from './Dialog.js';
import Failure from './Failure.js';
import Text from './Text.js';
import { useT } from '../../state/language.js';

/**
 * A button that asks before it runs its `action`. The texts are `label`, `title` and `text` under
 * the translations' `topic`.
 */
const Confirm = ({ topic, values, action, onDone, danger, children, ...button }) => {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const finish = (result) => {
    close();
    onDone?.(result);
  };
  const ask = () => {
    action.reset();
    setAsking(true);
  };
  const label = t(`${topic}.label`);

  return (
    <>
      <Button kind={danger ? 'danger' : 'secondary'} label={label} onPress={ask} {...button} />
      <Dialog
        visible={isAsking}
        title={t(`${topic}.title`, values)}
        onClose={close}
        actions={
          <>
            <Button
              kind={danger ? 'danger' : 'primary'}
              label={label}
              busy={action.busy}
              onPress={() => action.run(undefined, finish)}
            />
            <Button kind="quiet" label={t('common.cancel')} onPress={close} />
          </>
        }>
        <Text tone="muted">{t(`${topic}.text`, values)}</Text>
        {children}
        <Failure error={action.error} />
      </Dialog>
    </>
  );
};

export default Confirm;
