import { useNavigation } from '@react-navigation/native';

import type { HelpTopic } from '../../domain/helpTopics';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';

/** Opens the help article that explains an adjacent figure. */
export function HelpButton({ topic }: { topic: HelpTopic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="help-circle-outline"
      variant="plain"
      color="textMuted"
      label={`${t('help.title')}: ${t(`help.topics.${topic}.question`)}`}
      onPress={() => navigation.navigate('Help', { topic })}
    />
  );
}
