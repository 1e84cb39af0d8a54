import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from './Divider';
import { radius, space, useColors } from './theme';

interface Props extends ViewProps {
  /** Without padding, the children are rows with a line between them. */
  padded?: boolean;
}

export function Card({ padded = true, children, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const look = { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <View {...rest} style={[styles.card, look, padded && styles.padded, style]}>
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
});
