import { Share } from 'react-native';

import { ignore } from '../../../promises.js';
import { useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';
import Text from '../../Shared/Text.js';

/** A PIN or a link, shown once, to be read out or passed on. */
const SecretDialog = ({ title, secret, large, note, message = secret, onClose }) => {
  const styles = useStyles();
  const t = useT();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            kind="secondary"
            icon="share-variant"
            label={t('academy.share')}
            onPress={() => Share.share({ message }).catch(ignore)}
          />
        </>
      }>
      <Text selectable center variant={large ? 'hero' : 'caption'} style={styles.secret}>
        {secret}
      </Text>
      <Text tone="muted">
        {note} {t('academy.pin.once')}
      </Text>
    </Dialog>
  );
};

const useStyles = makeStyles(({ colors, space, radius }) => ({
  secret: {
    flexShrink: 0,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.brandSoft,
  },
}));

export default SecretDialog;
