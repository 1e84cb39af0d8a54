import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { t } from './translate';
import { space, touchTarget } from './theme';
import { useLayout } from './useLayout';

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The way back from a section that has no tab of its own. */
export const LeaveSection = createContext<(() => void) | undefined>(undefined);

/** A heading that stays in view must leave room under it. */
const mostWhenPinned = 1.3;

export function ScreenHeader({
  title,
  eyebrow,
  onBack: ownBack,
  actions,
  pinned,
}: ScreenHeaderProps & { pinned: boolean }): ReactElement {
  const { tight, short } = useLayout();
  const leaveSection = use(LeaveSection);
  const onBack = ownBack ?? leaveSection;
  const size = pinned && short ? { maxFontSizeMultiplier: mostWhenPinned } : undefined;
  return (
    <Stack row wrap gap={space.sm} style={!onBack && styles.large}>
      <Stack
        row
        gap={0}
        style={[styles.lead, tight && styles.tightLead, !onBack && !eyebrow && styles.wholeLead]}
      >
        {onBack && (
          <View style={styles.back}>
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <View style={styles.words}>
          {eyebrow ? (
            <Text variant="muted" {...size}>
              {eyebrow}
            </Text>
          ) : null}
          <Text variant={onBack ? 'heading' : 'title'} {...size} {...{ 'aria-level': 1 }}>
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
  tightLead: { flexBasis: 230 },
  // A section's name is short, and is never broken to make room.
  wholeLead: { flexBasis: 'auto' },
  back: { marginStart: -space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: '100%' },
});
