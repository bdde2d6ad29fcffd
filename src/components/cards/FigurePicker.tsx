import {
  hasPrivateFigures,
  toggleFigure,
  togglePrivateFigures,
} from '../../domain/cards/cardDraft';
import type { SeasonCardFigure } from '../../domain/enums';
import { useFigureTexts } from '../../hooks/cards/useCardContent';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface FigurePickerProps {
  seasonId: string;
  figures: SeasonCardFigure[];
  onChange: (figures: SeasonCardFigure[]) => void;
}

export function FigurePicker({ seasonId, figures, onChange }: FigurePickerProps) {
  const { t } = useTranslation();
  const figureTexts = useFigureTexts(seasonId);
  return (
    <Section title={t('cards.figuresTitle')}>
      <Row wrap gap="xs">
        {figureTexts.map(({ figure }) => (
          <Chip
            key={figure}
            role="checkbox"
            label={t(`cards.figures.${figure}`)}
            isSelected={figures.includes(figure)}
            onPress={() => onChange(toggleFigure(figures, figure))}
            testID={`card-figure-${figure}`}
          />
        ))}
      </Row>
      <ListGroup>
        <SwitchRow
          title={t('cards.hidePrivate')}
          value={!hasPrivateFigures(figures)}
          onChange={() => onChange(togglePrivateFigures(figures))}
          testID="card-hide-private"
        />
      </ListGroup>
    </Section>
  );
}
