import { useController } from 'react-hook-form';

import { CATEGORY_ICONS } from '../../config/categoryIcons';
import { CATEGORIES } from '../../domain/enums';
import type { DestinationFormControl } from '../../hooks/destinations/useDestinationForm';
import { useTranslation } from '../../hooks/useTranslation';
import { FormTextField } from '../forms/FormTextField';
import { PositionField } from '../map/PositionField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';

/** Name, category, town and position. */
export function DestinationFields({ control }: { control: DestinationFormControl }) {
  const { t } = useTranslation();
  const { value: selectedCategory, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;
  const { value: position, onChange: setPosition } = useController({
    control,
    name: 'position',
  }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('destinations.form.name')}
        autoCapitalize="words"
        testID="destination-name"
      />
      <Field label={t('destinations.form.category')}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('destinations.form.category')}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`common.categorySingular.${category}`)}
              icon={CATEGORY_ICONS[category]}
              isSelected={category === selectedCategory}
              onPress={() => setCategory(category)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="town"
        label={t('destinations.form.town')}
        autoCapitalize="words"
      />
      <PositionField value={position} category={selectedCategory} onChange={setPosition} />
    </>
  );
}
