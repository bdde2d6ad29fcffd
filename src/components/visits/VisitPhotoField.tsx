import { StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { VisitFormState } from '../../hooks/visits/useVisitForm';
import type { VisitPhotoState } from '../../hooks/visits/useVisitPhoto';
import { PhotoPreview } from '../photos/PhotoPreview';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface VisitPhotoFieldProps {
  form: VisitFormState;
  photo: VisitPhotoState;
}

export function VisitPhotoField({ form, photo: { pickPhoto, failure } }: VisitPhotoFieldProps) {
  const { t } = useTranslation();
  const { draft, quote, updateDraft } = form;
  return (
    <Field label={t('photos.label')}>
      <Column gap="xs">
        {draft.photoId !== null && (
          <PhotoPreview photoId={draft.photoId} title={quote.destination.name} />
        )}
        <Row wrap gap="xs">
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              isCompact
              icon={icon}
              label={t(`photos.${source}`)}
              onPress={() => pickPhoto(source)}
              style={styles.source}
              testID={`visit-photo-${source}`}
            />
          ))}
          {draft.photoId !== null && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('photos.remove')}
              onPress={() => updateDraft({ photoId: null })}
              testID="visit-photo-remove"
            />
          )}
        </Row>
        {failure && (
          <Banner
            tone="warning"
            title={t(`photos.${failure}`)}
            message={t(draft.photoId === null ? 'photos.savesWithout' : 'photos.keepsCurrent')}
            testID="visit-photo-warning"
          />
        )}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
