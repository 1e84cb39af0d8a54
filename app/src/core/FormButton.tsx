import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useOnline } from './online';

type Props = Omit<ButtonProps, 'onPress'> & { children: (close: () => void) => ReactNode };

/** A button that opens a form, in a sheet of the same name. */
export function FormButton({ children, ...button }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button kind="secondary" {...button} disabled={!useOnline()} onPress={() => setOpen(true)} />
      <Sheet open={open} title={button.label} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
}
