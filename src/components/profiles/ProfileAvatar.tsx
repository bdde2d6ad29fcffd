import { StyleSheet, Text, View } from 'react-native';

import { PROFILE_TEXT_COLOR } from '../../config/profileColors';
import { fontFamilies } from '../../config/tokens';
import type { Profile } from '../../domain/records';

/** Decorative: show the name beside it. */
export function ProfileAvatar({
  profile,
  size = 36,
}: {
  profile: Pick<Profile, 'name' | 'color'>;
  size?: number;
}) {
  const [initial = ''] = profile.name;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: profile.color },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.44 }]}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initial: { color: PROFILE_TEXT_COLOR, fontFamily: fontFamilies.heavy },
});
