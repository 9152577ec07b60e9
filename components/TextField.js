import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors, fonts, radius, sizes, space, tones, type } from '../global/theme';
import Icon from './Icon';

/**
 * An outlined input with its label above and its error below. `hideLabel` keeps the label for
 * screen readers only; `children` sit inside the outline, at the right.
 */
export default function TextField({
  label,
  hideLabel,
  icon,
  error,
  hint,
  mono,
  style,
  inputStyle,
  onFocus,
  onBlur,
  children,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text style={type.label}>{label}</Text>}
      <View style={[styles.outline, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} size={20} color={colors.caption} style={styles.icon} />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          // In landscape, Android would otherwise cover the app with its own text box.
          disableFullscreenUI
          placeholderTextColor={colors.placeholder}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, mono && styles.mono, props.multiline && styles.lines, inputStyle]}
          {...props}
        />
        {children}
      </View>
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name={tones.error.icon} size={14} color={colors.error} />
          <Text style={styles.errorText}>{error}</Text>
        </View>
      ) : null}
      {hint && !error ? <Text style={type.caption}>{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.base,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.heading },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: space.sm, marginRight: -space.xs },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    // It reaches over the outline, so that field and target are both 44 high.
    minHeight: sizes.target,
    marginVertical: -1,
    paddingHorizontal: 10,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: fonts.mono },
  lines: { minHeight: 2 * sizes.target, paddingVertical: space.sm, textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: space.xs },
  errorText: { ...type.caption, flex: 1, color: colors.error },
});
