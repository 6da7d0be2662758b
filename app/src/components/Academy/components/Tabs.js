import { View } from 'react-native';

import { makeStyles } from '../../../styles/theme.js';
import Text from '../../Shared/Text.js';
import Touchable from '../../Shared/Touchable.js';

const Tabs = ({ options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.chosen]}>
          <Text variant="label" tone={option.value === value ? 'surface' : 'ink'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, tones, space, size, radius }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.lg,
    marginTop: space.md,
    borderRadius: radius.xl,
    backgroundColor: tones.neutral.fill,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
  },
  chosen: { backgroundColor: colors.ink },
}));

export default Tabs;
