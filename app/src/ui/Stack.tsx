import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  /** One of `space`. */
  gap?: number;
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({
  gap = space.md,
  row,
  wrap,
  grow,
  align,
  justify,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        {
          gap,
          flexDirection: row ? 'row' : 'column',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          alignItems: align ?? (row ? 'center' : 'stretch'),
          justifyContent: justify,
        },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
