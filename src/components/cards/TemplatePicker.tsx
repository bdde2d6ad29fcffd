import { View } from 'react-native';

import { COLLAGE_TEMPLATE, TEMPLATE_NAMES, type CardDraft } from '../../domain/cards/cardDraft';
import type { Season } from '../../domain/records';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { HorizontalScroller } from '../ui/Chip';
import { CardThumbnail } from './CardThumbnail';

const THUMBNAIL_FIGURES: CardDraft['figures'] = [];

interface TemplatePickerProps {
  season: Season;
  draft: CardDraft;
  onChange: (template: number) => void;
}

export function TemplatePicker({ season, draft, onChange }: TemplatePickerProps) {
  const { t } = useTranslation();
  const { isLocked, runWithPro } = useProGate();
  return (
    <View role="radiogroup" aria-label={t('cards.template')}>
      <HorizontalScroller>
        {TEMPLATE_NAMES.map((name, index) => {
          const template = index + 1;
          const requiresPro = template === COLLAGE_TEMPLATE;
          return (
            <CardThumbnail
              key={name}
              season={season}
              template={template}
              figures={THUMBNAIL_FIGURES}
              photoIds={draft.photoIds}
              label={t(`cards.templates.${name}`)}
              isSelected={template === draft.template}
              isLocked={requiresPro && isLocked}
              onPress={() =>
                requiresPro ? runWithPro(() => onChange(template)) : onChange(template)
              }
              testID={`card-template-${name}`}
            />
          );
        })}
      </HorizontalScroller>
    </View>
  );
}
