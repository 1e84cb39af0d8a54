import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, useColors } from './theme';

export function Divider(): ReactElement {
  return <View style={{ height: 1, marginHorizontal: space.lg, backgroundColor: useColors().line }} />;
}
