import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { t } from './translate';
import { space, touchTarget } from './theme';

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, onBack, actions }: ScreenHeaderProps): ReactElement {
  return (
    <Stack row wrap gap={space.sm} style={!onBack && styles.large}>
      <Stack row gap={0} style={styles.lead}>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <View style={styles.words}>
          {eyebrow ? <Text variant="muted">{eyebrow}</Text> : null}
          <Text variant={onBack ? 'heading' : 'title'} {...{ 'aria-level': 1 }}>
            {title}
          </Text>
        </View>
      </Stack>
      {actions ? (
        <Stack row wrap gap={space.sm} style={styles.actions}>
          {actions}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  large: { paddingTop: space.sm },
  // The actions move under the title when less than the basis would be left for it.
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minHeight: touchTarget },
  back: { marginStart: -space.md },
  words: { flex: 1 },
  actions: { maxWidth: '100%' },
});
