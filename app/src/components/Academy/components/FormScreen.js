import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { failureOf } from '../../../api/failure.js';
import { useFailureText, useT } from '../../../state/language.js';
import { useServerAction } from '../../../state/server.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';
import Failure from '../../Shared/Failure.js';
import Screen from '../../Shared/Screen.js';
import Text from '../../Shared/Text.js';

/**
 * A `form` with its Save button. `send(api, values)` stores it. A refusal that names a field is shown
 * at that field, and leaving with changes asks first. `renderSaved` shows the answer before leaving.
 */
const FormScreen = ({ title, form, send, renderSaved, children }) => {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  const isOfField = (error) => failureOf(error).field in form.getValues();
  const save = useServerAction((api, values) =>
    send(api, values).catch((error) => {
      if (isOfField(error))
        form.setError(failureOf(error).field, { type: 'refused', message: failureText(error) });
      throw error;
    })
  );

  usePreventRemove(form.formState.isDirty && !save.result, ({ data }) => setExit(data.action));
  const isFinished = Boolean(save.result) && !renderSaved;
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const footer = (
    <>
      {!isOfField(save.error) && <Failure error={save.error} />}
      <Button
        label={t('common.save')}
        busy={save.busy}
        onPress={form.handleSubmit((values) => save.run(values))}
      />
    </>
  );

  return (
    <Screen back title={title} footer={footer}>
      {children}
      {save.result && renderSaved?.(save.result)}
      <Dialog
        visible={Boolean(exit)}
        title={t('academy.leave.title')}
        onClose={() => setExit(null)}
        actions={
          <>
            <Button label={t('academy.leave.stay')} onPress={() => setExit(null)} />
            <Button
              kind="danger"
              label={t('academy.leave.go')}
              onPress={() => navigation.dispatch(exit)}
            />
          </>
        }>
        <Text tone="muted">{t('academy.leave.text')}</Text>
      </Dialog>
    </Screen>
  );
};

export default FormScreen;
