import { View } from 'react-native';

import { useOnline } from '../../../state/connection.js';
import { useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Banner from '../../Shared/Banner.js';
import Text from '../../Shared/Text.js';

/** Under the newest message: why newer ones may be missing, or else the thread's own `text`. */
const ListNote = ({ reload, text }) => {
  const styles = useStyles();
  const t = useT();
  const online = useOnline();
  if (online && !reload && !text) return null;
  return (
    <View style={styles.note}>
      {!online && <Banner tone="warn" icon="cloud-off-outline" text={t('messages.offline')} />}
      {online && reload && <Banner tone="warn" text={t('common.stale')} action={reload} />}
      {online && !reload && (
        <Text variant="caption" tone="muted" center>
          {text}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ space }) => ({ note: { paddingVertical: space.sm } }));

export default ListNote;
