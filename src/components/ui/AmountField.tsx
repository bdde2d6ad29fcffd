import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text exactly as typed; `parseAmountCents` interprets it. */
export function AmountField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      autoCorrect={false}
      leading={
        <Text color="textMuted" aria-hidden>
          €
        </Text>
      }
      {...props}
    />
  );
}
