import type { Settings } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSettings, updateSettings } from '../../store/device/settings';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;
const MODES = ['light', 'dark', 'system'] as const;

export function AppearanceFields() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const { language } = useFormatters();
  const { mode } = useAppSelector(selectSettings);
  const saveSettings = (update: Partial<Settings>) =>
    void dispatch(updateSettings(update)).catch(handleError);
  return (
    <Column>
      <Field label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          value={language}
          options={LANGUAGE_OPTIONS}
          onChange={(value) => saveSettings({ language: value })}
        />
      </Field>
      <Field label={t('settings.mode')}>
        <SegmentedControl
          label={t('settings.mode')}
          value={mode}
          options={MODES.map((value) => ({ value, label: t(`settings.modes.${value}`) }))}
          onChange={(value) => saveSettings({ mode: value })}
        />
      </Field>
    </Column>
  );
}
