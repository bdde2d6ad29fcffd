import { View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { DESIGN_NUMBERS, getDesignName, getTheme } from '../../config/designs';
import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { updateSettings } from '../../store/device/settings';
import { playSelectionHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { LockIcon } from '../ui/LockIcon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HeroIllustration } from './HeroIllustration';

const FREE_DESIGN = 1;

export function DesignPicker() {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { isLocked, runWithPro } = useProGate();

  function applyDesign(design: number) {
    playSelectionHaptic();
    dispatch(updateSettings({ design })).catch(handleError);
  }

  return (
    <Row wrap gap="xs" align="stretch" role="radiogroup" aria-label={t('designs.label')}>
      {DESIGN_NUMBERS.map((design) => {
        const { colors } = getTheme(design, theme.mode);
        const isSelected = design === theme.design;
        const isFree = design === FREE_DESIGN;
        return (
          <Touchable
            key={design}
            role="radio"
            aria-checked={isSelected}
            onPress={() => (isFree ? applyDesign(design) : runWithPro(() => applyDesign(design)))}
            style={[styles.option, isSelected && styles.selected]}
            testID={`design-${design}`}
          >
            <View style={styles.preview}>
              <HeroIllustration design={design} />
              <View style={[styles.swatch, { backgroundColor: colors.primary }]} />
              <View style={[styles.swatch, { backgroundColor: colors.accent }]} />
              <View style={styles.status}>
                {isSelected && <Icon name="checkmark-circle" size={18} color="onHero" />}
                {isLocked && !isFree && <LockIcon color="onHero" />}
              </View>
            </View>
            <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.name}>
              {t(`designs.names.${getDesignName(design)}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: 3,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primarySoft },
  preview: {
    height: 92,
    flexDirection: 'row',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onHero,
  },
  status: { position: 'absolute', right: spacing.xs, bottom: spacing.xxs },
  name: { paddingVertical: 6, paddingLeft: 6 },
}));
