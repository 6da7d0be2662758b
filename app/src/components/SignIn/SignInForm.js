import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput } from '@majung/rules/inputs';
import { formatPhone } from '@majung/rules/phone';
import { Controller, useForm } from 'react-hook-form';

import SignInFailure from './components/SignInFailure.js';
import { useAction } from '../../state/action.js';
import { useOnline } from '../../state/connection.js';
import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useUser } from '../../state/session.js';
import Banner from '../Shared/Banner.js';
import Button from '../Shared/Button.js';
import Field from '../Shared/Field.js';
import Text from '../Shared/Text.js';

/** The phone number and the PIN, or only the PIN of a user whose session has lapsed. */
const SignInForm = () => {
  const t = useT();
  const user = useUser();
  const online = useOnline();
  const signIn = useAction(useCore().session.signIn);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInInput),
    defaultValues: { phone: user?.phone ?? '', pin: '' },
  });
  const submit = handleSubmit((input) => signIn.run(input));

  const fieldFor = (name, props) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <Field
          ref={ref}
          label={t(`signIn.${name}`)}
          value={value}
          onChangeText={onChange}
          error={error && t(`signIn.invalid.${name}`)}
          inputMode="numeric"
          {...props}
        />
      )}
    />
  );

  return (
    <>
      {user ? (
        <Text>{t('signIn.again', { name: user.displayName, phone: formatPhone(user.phone) })}</Text>
      ) : (
        fieldFor('phone', {
          autoComplete: 'tel',
          placeholder: t('signIn.phoneExample'),
          onSubmitEditing: () => setFocus('pin'),
        })
      )}
      {fieldFor('pin', {
        autoComplete: 'current-password',
        secureTextEntry: true,
        selectTextOnFocus: true,
        placeholder: t('signIn.pinExample'),
        onSubmitEditing: () => online && submit(),
      })}
      {!online && <Banner tone="warn" icon="cloud-off-outline" text={t('signIn.offline')} />}
      {online && signIn.error && <SignInFailure error={signIn.error} />}
      <Button
        large
        label={t('signIn.submit')}
        busy={signIn.busy}
        disabled={!online}
        onPress={submit}
      />
    </>
  );
};

export default SignInForm;
