import { find, init } from 'linkifyjs';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { linkProps } from '../platform/link';
import { Text } from './Text';
import { useColors } from './theme';

// Other schemes could open the device's own files, or another app.
const harmless = /^(https?|mailto):/i;
const mayHoldLink = /[.:@]\S/;

// This builds a machine of every top-level domain. The file is fetched ahead, so nobody waits for it here.
init();

/** Someone's words as plain text, with their line breaks. Web and email addresses in it can be followed. */
export function LinkedText({
  children: text,
  ...rest
}: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const colors = useColors();
  const parts: ReactNode[] = [];
  let position = 0;
  const links = mayHoldLink.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  for (const { href, start, end } of links) {
    if (!harmless.test(href)) continue;
    parts.push(
      text.slice(position, start),
      <NativeText
        key={start}
        role="link"
        {...linkProps(href)}
        style={[styles.link, { color: colors.accent }]}
      >
        {text.slice(start, end)}
      </NativeText>,
    );
    position = end;
  }
  return (
    <Text selectable {...rest}>
      {parts}
      {text.slice(position)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
