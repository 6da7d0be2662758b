import { ActivityIndicator } from 'react-native';

import { useT } from '../../state/language.js';
import { makeStyles, useInk } from '../../styles/theme.js';

/** Fills the place of something that is still loading. */
const Spinner = () => {
  const styles = useStyles();
  const color = useInk('muted');
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={color}
      style={styles.spinner}
    />
  );
};

const useStyles = makeStyles(({ space }) => ({ spinner: { flexGrow: 1, padding: space.xxl } }));

export default Spinner;
