import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, useColors } from '../../ui/theme';
import { usePhoto } from './usePhoto';

export const tile: ViewStyle = {
  width: 80,
  height: 80,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.control,
  overflow: 'hidden',
};

export function Thumbnail({ fileKey, label }: { fileKey: string; label: string }): ReactNode {
  const colors = useColors();
  const { data: uri, isError, isPaused } = usePhoto(fileKey, 'thumbnail');
  const Icon = isError || isPaused ? ImageOff : ImageIcon;
  return (
    <View style={[tile, { backgroundColor: colors.neutralSoft }]}>
      {uri === undefined ? (
        <Icon size={22} color={colors.muted} aria-hidden />
      ) : (
        <Image source={{ uri }} accessible aria-label={label} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
