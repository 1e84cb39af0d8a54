import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { placeName, useMembership } from '../core/membership';
import { useOpenPath } from '../core/navigation';
import type { Section } from '../core/sections';
import { AccountLinks } from '../features/portfolio/AccountLinks';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';
import { useLayout } from '../ui/useLayout';
import { menuFor } from './all-sections';

function SectionRow({ section: { path, label, icon, useCount } }: { section: Section }): ReactNode {
  const open = useOpenPath();
  const count = useCount?.();
  const badge = count ? <Badge label={String(count)} tone="accent" /> : undefined;
  return <Row icon={icon} title={t(label)} trailing={badge} onPress={() => open(path)} />;
}

function MoreScreen(): ReactNode {
  const membership = useMembership();
  const { more } = menuFor(membership, useLayout());
  return (
    <Screen title={t('navigation.more')} eyebrow={placeName(membership)}>
      {more.length > 0 && (
        <Card padded={false}>
          {more.map((section) => (
            <SectionRow key={section.path} section={section} />
          ))}
        </Card>
      )}
      <AccountLinks />
    </Screen>
  );
}

export const moreSection: Section = {
  path: 'more',
  label: 'navigation.more',
  icon: Ellipsis,
  isFor: () => true,
  screens: [{ name: 'More', path: '', component: MoreScreen }],
};
