import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type ToneName } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';

const TONES: ToneName[] = ['info', 'neutral', 'primary'];

const SIZES = {
  small: { diameter: 24, textVariant: 'badge' },
  medium: { diameter: 40, textVariant: 'labelStrong' },
  large: { diameter: 52, textVariant: 'header' },
  extraLarge: { diameter: 72, textVariant: 'headline' },
} as const;

export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  size = 'medium',
}: {
  name: string;
  size?: keyof typeof SIZES;
}): ReactNode {
  const { diameter, textVariant } = SIZES[size];
  const tone = TONES[name.length % TONES.length] ?? 'primary';
  const { tint } = useAppTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: tint },
      ]}
    >
      <AppText variant={textVariant} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
