import { View } from 'react-native';

import { useT } from '../../../state/language.js';
import { makeStyles } from '../../../styles/theme.js';
import Card from '../../Shared/Card.js';
import Icon from '../../Shared/Icon.js';
import Tag from '../../Shared/Tag.js';
import Text from '../../Shared/Text.js';
import Wrap from '../../Shared/Wrap.js';

const POINTS = { when: 'play-circle-outline', who: 'eye-outline', never: 'shield-check-outline' };

/** How the driver's location is used. They agree to it before the first prompt. */
const Disclosure = ({ agreed }) => {
  const styles = useStyles();
  const t = useT();
  return (
    <Card>
      <Wrap style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title">
          {t('ready.disclosure.title')}
        </Text>
        {agreed && <Tag icon="check" tone="good" label={t('ready.agreed')} />}
      </Wrap>
      {Object.entries(POINTS).map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} tone="muted" />
          <Text>{t(`ready.disclosure.${point}`)}</Text>
        </View>
      ))}
    </Card>
  );
};

const useStyles = makeStyles(({ space }) => ({
  heading: { justifyContent: 'space-between' },
  point: { flexDirection: 'row', gap: space.md },
}));

export default Disclosure;
