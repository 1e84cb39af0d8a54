import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  action?: ButtonProps | ReactElement | false;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Stack gap={action ? 0 : space.sm}>
      <Stack row wrap gap={0} justify="space-between" style={!action && { paddingTop: space.sm }}>
        <Text variant="heading">{title}</Text>
        {action && (isValidElement(action) ? action : <Button kind="quiet" {...action} />)}
      </Stack>
      <Stack>{children}</Stack>
    </Stack>
  );
}
