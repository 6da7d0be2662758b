import { View } from 'react-native';

import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import Wrap from './Wrap.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** One of a few options, or with `multiple` any of them (`value` is then an array). */
const Choice = ({ label, options, value, onChange, multiple, error }) => {
  const styles = useStyles();
  const { size } = useTheme();
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.choice}>
      <Text variant="label">{label}</Text>
      <Wrap>
        {options.map((option) => {
          const chosen = multiple ? value.includes(option.value) : value === option.value;
          return (
            <Touchable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
              style={[styles.option, chosen && styles.chosen]}>
              {chosen && <Icon name="check-bold" tone="surface" size={size.smallIcon} />}
              <Text variant="label" tone={chosen ? 'surface' : 'ink'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Wrap>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors, space, size, radius }) => ({
  choice: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderWidth: size.border,
    borderColor: colors.outline,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
}));

export default Choice;
