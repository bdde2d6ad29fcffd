import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { COLLAGE_TEMPLATE, type CardDraft } from '../../domain/cards/cardDraft';
import { SEASON_CARD_FORMATS } from '../../domain/enums';
import type { Season } from '../../domain/records';
import { useCardDraft } from '../../hooks/cards/useCardDraft';
import { useCardExport, type ExportTarget } from '../../hooks/cards/useCardExport';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { SeasonChips } from '../seasons/SeasonChips';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CardExportStage } from './CardExportStage';
import { CardPreview } from './CardPreview';
import { CollagePhotoPicker } from './CollagePhotoPicker';
import { FigurePicker } from './FigurePicker';
import { SavedCardList } from './SavedCardList';
import { TemplatePicker } from './TemplatePicker';

interface CardEditorProps {
  season: Season;
  initialDraft: CardDraft;
  onSeasonChange: (seasonId: string) => void;
}

/** The preview stays in view while the controls scroll beneath it. */
export function CardEditor({ season, initialDraft, onSeasonChange }: CardEditorProps) {
  const { t } = useTranslation();
  const { isLocked, runWithPro } = useProGate();
  const { draft, seasonMemories, updateDraft, loadDraft } = useCardDraft(season, initialDraft);
  const { job, exportCard } = useCardExport(season, draft);
  const isCollage = draft.template === COLLAGE_TEMPLATE;

  const getButtonProps = (target: ExportTarget) => ({
    isLoading: job?.target === target,
    isLocked: isCollage && isLocked,
    onPress: () => (isCollage ? runWithPro(() => exportCard(target)) : exportCard(target)),
  });

  const footer = (
    <Row gap="xs" align="stretch">
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('cards.share')}
        {...getButtonProps('shareSheet')}
        testID="season-card-share"
      />
      <Button
        label={t('cards.saveImage')}
        {...getButtonProps('library')}
        style={styles.fill}
        testID="season-card-save"
      />
    </Row>
  );

  return (
    <View style={styles.fill}>
      {job && <CardExportStage job={job} />}
      <Screen
        title={t('cards.title')}
        isScrollable={false}
        footer={footer}
        testID="season-card-screen"
      >
        <CardPreview season={season} draft={draft} />
        <ScrollView contentContainerStyle={styles.controls}>
          <TemplatePicker
            season={season}
            draft={draft}
            onChange={(template) => updateDraft({ template })}
          />
          {isCollage && (
            <CollagePhotoPicker
              memories={seasonMemories}
              photoIds={draft.photoIds}
              onChange={(photoIds) => updateDraft({ photoIds })}
            />
          )}
          <SegmentedControl
            label={t('cards.format')}
            value={draft.format}
            options={SEASON_CARD_FORMATS.map((value) => ({
              value,
              label: t(`cards.formats.${value}`),
              testID: `card-format-${value}`,
            }))}
            onChange={(format) => updateDraft({ format })}
          />
          <SeasonChips seasonId={season.id} onChange={onSeasonChange} />
          <FigurePicker
            seasonId={season.id}
            figures={draft.figures}
            onChange={(figures) => updateDraft({ figures })}
          />
          <SavedCardList season={season} draft={draft} onOpen={loadDraft} />
        </ScrollView>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: spacing.md, padding: sizes.screenMargin },
});
