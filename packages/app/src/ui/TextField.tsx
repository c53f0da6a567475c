import type { ReactNode, Ref } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "./AppText";
import { Column, Row } from "./layout";
import { RADII, SPACING } from "./theme";

interface TextBoxProps extends Omit<TextInputProps, "style"> {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** An input whose `label` is read by screen readers and not drawn. */
export function TextBox({ label, isInvalid, ...props }: TextBoxProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={theme.colors.textSecondary}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, isInvalid && styles.invalid]}
    />
  );
}

interface TextFieldProps<Values extends FieldValues> extends TextBoxProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  /** Shown as a counter. Longer text is kept, so that a paste loses nothing, and fails validation. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  characterLimit,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column>
      <Row isJustified canWrap>
        <AppText variant="overline">{props.label}</AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={value.length > characterLimit ? "negative" : "textSecondary"}
            isNumeric
          >
            {value.length.toLocaleString("en-US")} / {characterLimit.toLocaleString("en-US")}
          </AppText>
        )}
      </Row>
      <TextBox
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
      />
      {error && (
        <AppText variant="caption" color="negative" role="alert">
          {error.message}
        </AppText>
      )}
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: 48,
    padding: SPACING.md,
    fontSize: 16,
    color: theme.colors.textPrimary,
    backgroundColor: theme.colors.card,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: "top" },
  invalid: { borderColor: theme.colors.negative },
}));
