import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, type Tone, useColors } from './theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 40 }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: colors[`${tone}Soft`],
      }}
    >
      <Icon size={size / 2} color={colors[tone]} />
    </View>
  );
}
