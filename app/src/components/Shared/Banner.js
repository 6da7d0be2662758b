import { View } from 'react-native';

import Button from './Button.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Text from './Text.js';
import { useT } from '../../state/language.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

const ICONS = { good: 'check-circle', warn: 'alert', danger: 'alert-circle' };

/** Something that the user should know now, with the button that mends it. */
const Banner = ({ tone = 'info', icon, text, action, onClose }) => {
  const styles = useStyles();
  const { tones } = useTheme();
  const t = useT();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <View style={styles.body}>
        <View style={styles.message}>
          <Icon name={icon ?? ICONS[tone] ?? 'information'} tone={tone} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
        {action && <Button kind="secondary" {...action} />}
      </View>
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </View>
  );
};

const useStyles = makeStyles(({ space, radius, shadow }) => ({
  banner: { flexDirection: 'row', borderRadius: radius.md, ...shadow.card },
  body: { flex: 1, gap: space.sm, padding: space.md },
  message: { flexDirection: 'row', gap: space.sm },
  text: { alignSelf: 'center' },
}));

export default Banner;
