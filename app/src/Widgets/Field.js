import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../Theme/metrics.js';
import { themedStyles, usePalette } from '../Theme/theme.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Row, inRow } from './Row.js';
import { Text, typeStyle } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

// For text that must arrive exactly as it was typed.
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

const { fontFamily, fontSize } = typeStyle('body');

const useStyles = themedStyles(palette => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.primary,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  wrong: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 1px ${palette.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 2,
    padding: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.text,
    fontFamily,
    fontSize,
  },
  lines: { minHeight: 80, textAlignVertical: 'top' },
  searchIcon: { marginLeft: 12 },
  searchBox: { borderColor: palette.border },
  error: { flexDirection: 'row', gap: SPACE.xs },
  errorText: { flex: 1 },
}));

export const FieldError = ({ id, text }) => {
  const styles = useStyles();
  return (
    <View id={id} style={styles.error} {...useAnnouncement(text)}>
      <Icon name="alert-circle" color="danger" size={18} />
      <Text variant="label" color="danger" style={styles.errorText}>
        {text}
      </Text>
    </View>
  );
};

// One field of a react-hook-form form. `counter` sits across from the label, where
// neither an error nor the keyboard hides it. Other props go to the TextInput.
export const Field = ({
  control,
  name,
  label,
  counter,
  hint,
  aside,
  onChangeText,
  ...input
}) => {
  const styles = useStyles();
  const palette = usePalette();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <Row wrap>
        <Text variant="label" aria-hidden style={inRow.share}>
          {label}
        </Text>
        {counter && (
          <Text
            variant={error ? 'label' : 'small'}
            color={error ? 'danger' : 'mutedText'}
          >
            {counter}
          </Text>
        )}
      </Row>
      <View
        style={[styles.box, focused && styles.focused, error && styles.wrong]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          placeholderTextColor={palette.mutedText}
          style={[styles.input, input.multiline && styles.lines]}
          {...input}
        />
        {aside}
      </View>
      {error && <FieldError id={noteId} text={error} />}
      {!error && hint && (
        <Text id={noteId} variant="small" color="mutedText">
          {hint}
        </Text>
      )}
    </View>
  );
};

export const PasswordField = props => {
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...VERBATIM}
      secureTextEntry={!shown}
      aside={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="mutedText"
          label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
};

export const SearchField = ({ label, placeholder, value, onChange }) => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.searchBox, focused && styles.focused]}>
      <Icon name="search" color="mutedText" style={styles.searchIcon} />
      <TextInput
        {...VERBATIM}
        aria-label={label}
        enterKeyHint="search"
        placeholder={placeholder}
        placeholderTextColor={usePalette().mutedText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="mutedText"
          label="Clear"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};
