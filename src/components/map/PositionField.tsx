import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../domain/destinations';
import type { Category } from '../../domain/enums';
import { useUserPosition } from '../../hooks/destinations/useUserPosition';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Field, useFieldStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PositionSheet } from './PositionSheet';

interface PositionFieldProps {
  value: Coordinates | null;
  category: Category;
  onChange: (position: Coordinates | null) => void;
}

export function PositionField({ value, category, onChange }: PositionFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const { requestPosition } = useUserPosition();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [applyUserPosition, isLocating] = useAsyncAction(async () => {
    const position = await requestPosition();
    if (position) onChange(position);
  });
  function openMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <Field label={t('map.position.label')} hint={value ? undefined : t('map.position.hint')}>
      <Column gap="xs">
        {value && (
          <View style={[fieldStyles.box, styles.value]}>
            <Icon name="location" size={20} color="primaryText" />
            <Text
              style={fieldStyles.value}
              testID="position-value"
            >{`${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`}</Text>
            <IconButton
              icon="close-circle"
              variant="plain"
              color="textMuted"
              label={t('map.position.remove')}
              onPress={() => onChange(null)}
            />
          </View>
        )}
        <Row wrap gap="xs">
          {MapView && isOnline && (
            <Button
              {...buttonProps}
              icon="map-outline"
              label={t('map.position.choose')}
              onPress={openMap}
            />
          )}
          <Button
            {...buttonProps}
            icon="navigate-outline"
            label={t('map.position.useCurrent')}
            isLoading={isLocating}
            onPress={applyUserPosition}
          />
        </Row>
      </Column>
      {isMapOpen && (
        <PositionSheet
          initialPosition={value}
          category={category}
          onConfirm={onChange}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, value: { paddingRight: 2 } });
