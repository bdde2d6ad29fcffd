import { spacing } from '../../config/tokens';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={{ marginRight: -spacing.sm }}
          />
        )
      }
      {...props}
    />
  );
}
