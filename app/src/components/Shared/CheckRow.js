import { View } from 'react-native';

import Button from './Button.js';
import IconCircle from './IconCircle.js';
import Tag from './Tag.js';
import Text from './Text.js';
import Wrap from './Wrap.js';
import { makeStyles } from '../../styles/theme.js';

/** Something that the app needs from the phone, its `status`, and the button that mends it. */
const CheckRow = ({ icon, title, detail, isMet, status, action }) => {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.check}>
      <View style={styles.row}>
        <IconCircle icon={icon} />
        <View style={styles.words}>
          <Wrap style={styles.heading}>
            <Text variant="heading">{title}</Text>
            <Tag icon={isMet ? 'check' : 'alert'} tone={isMet ? 'good' : 'warn'} label={status} />
          </Wrap>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      {!isMet && action && <Button {...action} />}
    </View>
  );
};

const useStyles = makeStyles(({ space }) => ({
  check: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  heading: { justifyContent: 'space-between' },
}));

export default CheckRow;
