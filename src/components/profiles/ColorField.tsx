import { View } from 'react-native';

import { PROFILE_COLORS, PROFILE_TEXT_COLOR } from '../../config/profileColors';
import { radii } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTranslation } from '../../hooks/useTranslation';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

/** In the order of `PROFILE_COLORS`. */
const COLOR_NAMES = ['teal', 'coral', 'yellow', 'blue', 'violet', 'green', 'pink', 'grey'] as const;

export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorLabels = COLOR_NAMES.map((name) => t(`profiles.colors.${name}`));
  return (
    <Field label={t('profiles.color')}>
      <Row wrap gap="xxs" role="radiogroup" aria-label={t('profiles.color')}>
        {PROFILE_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={colorLabels[index]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" tint={PROFILE_TEXT_COLOR} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '22%',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.text },
  swatch: { height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
