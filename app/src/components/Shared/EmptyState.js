import { View } from 'react-native';

import Button from './Button.js';
import IconCircle from './IconCircle.js';
import Text from './Text.js';
import { makeStyles } from '../../styles/theme.js';

/** Says why there is nothing here. `action` is a button's props: `{label, onPress}`. */
const EmptyState = ({ icon, text, action }) => {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <IconCircle large icon={icon} />
      <Text tone="muted" center>
        {text}
      </Text>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
};

const useStyles = makeStyles(({ space }) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
}));

export default EmptyState;
