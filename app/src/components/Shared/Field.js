import { useState } from 'react';
import { TextInput, View } from 'react-native';

import Text from './Text.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

/** A labelled text box with its error, or else its `hint`, under it. Other props are TextInput's. */
const Field = ({ label, error, hint, style, onFocus, onBlur, ...input }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, focused && styles.focused, error && styles.wrong, style]}
        {...input}
      />
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors, tones, type, space, size, radius }) => ({
  field: { gap: space.sm },
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.heading.fontSize,
    color: colors.ink,
    minHeight: size.drivingTouch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: size.border,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: size.border,
    outlineColor: colors.ink,
  },
  wrong: { borderColor: tones.danger.ink, outlineColor: tones.danger.ink },
}));

export default Field;
