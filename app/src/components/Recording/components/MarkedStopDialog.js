import { zodResolver } from '@hookform/resolvers/zod';
import { nameInput } from '@majung/rules/recordingInputs';
import { useForm } from 'react-hook-form';

import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import NameField from '../../Academy/components/NameField.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';

const MarkedStopDialog = ({ stop, onClose }) => {
  const t = useT();
  const { trips } = useCore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameInput),
    defaultValues: { name: stop.name },
  });
  const rename = handleSubmit(({ name }) => trips.renameStop(stop.id, name).then(onClose));
  return (
    <Dialog
      title={t('academy.stop.edit')}
      onClose={onClose}
      actions={
        <>
          <Button large label={t('recording.rename')} onPress={rename} />
          <Button
            large
            kind="danger"
            label={t('recording.removeStop')}
            onPress={() => trips.removeStop(stop.id).then(onClose)}
          />
          <Button large kind="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
      }>
      <NameField
        control={control}
        label={t('academy.stop.name')}
        hint={t('academy.stop.nameHint')}
        selectTextOnFocus
        onSubmitEditing={rename}
      />
    </Dialog>
  );
};

export default MarkedStopDialog;
