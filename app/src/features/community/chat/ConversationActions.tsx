import { communityApi } from '@resident/domain/features/community/contract';
import { reportedDmMessages } from '@resident/domain/features/community/rules';
import type { Conversation } from '@resident/domain/features/community/shapes';
import { officeApi } from '@resident/domain/features/office/contract';
import Check from 'lucide-react-native/icons/check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { asApiError } from '../../../core/http';
import { useCan } from '../../../core/membership';
import { useOpenPath } from '../../../core/navigation';
import { useAction } from '../../../core/useAction';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { toast } from '../../../ui/toast';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { PersonActions } from '../PersonActions';
import { HouseRules } from '../PostingGate';
import { ReportForm } from '../ReportForm';

const titles = {
  menu: 'community.chat.options',
  rules: 'community.rules.title',
  report: 'community.report.dm',
} as const;

/** The buttons beside a conversation's title. */
export function ConversationActions({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, kind, muted, waiting, person, unit } = conversation;
  const [shown, setShown] = useState<keyof typeof titles>();
  const mute = useAction(communityApi.mute);
  const openPath = useOpenPath();
  const { wide } = useLayout();
  const params = { conversationId: id };
  const close = (): void => setShown(undefined);

  return (
    <>
      {useCan('office.answer') && waiting && (
        <ActionButton
          kind="secondary"
          iconOnly={!wide}
          icon={Check}
          label={t('office.markAnswered')}
          endpoint={officeApi.markAnswered}
          params={params}
          onDone={() => toast(t('office.answered'))}
        />
      )}
      <IconButton icon={EllipsisVertical} label={t(titles.menu)} onPress={() => setShown('menu')} />
      <Sheet open={shown !== undefined} title={t(titles[shown ?? 'menu'])} onClose={close}>
        {shown === 'rules' && <HouseRules />}
        {shown === 'report' && (
          <ReportForm
            endpoint={communityApi.reportDm}
            params={params}
            disclosure={t('community.report.dmHint', { count: reportedDmMessages })}
            onDone={close}
          />
        )}
        {shown === 'menu' && (
          <>
            <Toggle
              label={t('community.chat.mute')}
              value={muted}
              onChange={(wanted) =>
                void mute
                  .run({ params, body: { muted: wanted } })
                  .catch((error: unknown) => toast(asApiError(error).message))
              }
            />
            {unit && (
              <Button
                kind="secondary"
                icon={DoorClosed}
                label={t('portfolio.unit', { label: unit.label })}
                onPress={() => {
                  close();
                  openPath(`residents/${unit.id}`);
                }}
              />
            )}
            {kind === 'dm' && (
              <>
                <PersonActions personId={person.id} inDm onDone={close} />
                <Button
                  kind="secondary"
                  icon={Flag}
                  label={t(titles.report)}
                  onPress={() => setShown('report')}
                />
              </>
            )}
            {kind !== 'office' && (
              <Button
                kind="secondary"
                icon={ScrollText}
                label={t(titles.rules)}
                onPress={() => setShown('rules')}
              />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}
