import { formatPhone } from '@majung/rules/phone';
import { View } from 'react-native';

import { useFormat, useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Note from '../../Shared/Note.js';
import Tag from '../../Shared/Tag.js';
import Text from '../../Shared/Text.js';
import Wrap from '../../Shared/Wrap.js';

const LOOKS = {
  pending: { icon: 'clock-outline', tone: 'info' },
  sent: { icon: 'check', tone: 'good' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  expired: { icon: 'timer-off-outline', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  page_only: { icon: 'web', tone: 'warn' },
};

/** What a student's guardians were told, word for word, and whether it went out. */
const NoticeList = ({ notices }) => {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  if (notices.length === 0) return <Text tone="muted">{t('director.nothingTold')}</Text>;
  return notices.map(({ id, state, guardian, text, sentAt }) => (
    <View key={id} style={styles.notice}>
      <Wrap>
        <Tag {...LOOKS[state]} label={t(`director.delivery.${state}`)} />
        <Note>
          {[sentAt && format.time(sentAt), guardian && formatPhone(guardian)]
            .filter(Boolean)
            .join(' · ')}
        </Note>
      </Wrap>
      <Text variant="caption">{text}</Text>
    </View>
  ));
};

const useStyles = makeStyles(({ colors, space, radius }) => ({
  notice: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.ground,
  },
}));

export default NoticeList;
