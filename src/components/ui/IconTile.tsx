import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  /** A six-digit hex colour; the tile uses it at low opacity. */
  tint?: string;
}

export function IconTile({ name, size = 36, tint }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = tint ? `${tint}21` : colors.primarySoft;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color="primaryText" tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
