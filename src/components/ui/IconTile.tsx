import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconName } from '../../types/IconName';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 36,
}: IconTileProps): ReactNode {
  const { tint } = useAppTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: tint,
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
