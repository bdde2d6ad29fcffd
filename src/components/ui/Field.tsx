import type { ReactNode } from 'react';

import { radii, sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Places the label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xxs">
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="footnote" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

interface FieldButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  valueText: string;
  icon: IconName;
}

/** A field-shaped button that opens a picker. */
export function FieldButton({ label, valueText, icon, ...props }: FieldButtonProps) {
  const styles = useFieldStyles();
  return (
    <Touchable aria-label={`${label}: ${valueText}`} style={styles.box} {...props}>
      <Text style={styles.value}>{valueText}</Text>
      <Icon name={icon} size={20} color="textMuted" />
    </Touchable>
  );
}

export const useFieldStyles = createStyleHook(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
