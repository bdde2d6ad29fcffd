import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { fontFamilies, sizes, textVariants } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Field, FieldButton, useFieldStyles, type FieldProps } from './Field';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value extends string> extends FieldProps {
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  disabled?: boolean;
  testID?: string;
}

/** The platform's picker: a dropdown on Android, and a wheel in a sheet on iOS. */
export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  disabled,
  testID,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const closeSheet = () => setIsSheetOpen(false);

  const picker = (
    <Picker
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      enabled={!disabled}
      accessibilityLabel={fieldProps.label}
      dropdownIconColor={colors.textMuted}
      style={!isWheel && styles.dropdown}
      itemStyle={styles.wheelItem}
      testID={testID}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          style={styles.dropdownItem}
        />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps}>
      {isWheel ? (
        <FieldButton
          label={fieldProps.label}
          valueText={options.find((option) => option.value === value)?.label ?? ''}
          icon="chevron-down"
          disabled={disabled}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <View style={[fieldStyles.box, styles.box]}>{picker}</View>
      )}
      {isSheetOpen && (
        <Sheet
          title={fieldProps.label}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The Android spinner has its own horizontal padding.
  box: { paddingHorizontal: Platform.OS === 'android' ? 0 : 10, overflow: 'hidden' },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.field,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
  dropdownItem: { color: colors.text, backgroundColor: colors.field },
  wheelItem: { color: colors.text },
}));
