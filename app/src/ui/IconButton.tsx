import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type ButtonKind, useButtonLook } from './button-look';
import { Pressable } from './Pressable';
import { useColors } from './theme';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  disabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, kind = 'quiet', disabled }: Props): ReactElement {
  const colors = useColors();
  const { ink, frame, hover } = useButtonLook(kind, disabled);
  return (
    <Pressable aria-label={label} onPress={onPress} disabled={disabled} style={frame} hoverStyle={hover}>
      <Icon size={22} color={kind === 'quiet' ? colors.text : ink} aria-hidden />
    </Pressable>
  );
}
