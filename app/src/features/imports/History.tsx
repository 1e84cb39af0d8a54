import { importsApi, type PastImport } from '@resident/domain/features/imports/contract';
import { describeTally } from '@resident/domain/features/imports/describe';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useFormats, useMembership, useNow } from '../../core/membership';
import { QueryView } from '../../core/QueryView';
import { useList } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';

function Undo({ past }: { past: PastImport }): ReactNode {
  const { wide } = useLayout();
  if (past.undoneAt !== null) return <Badge label={t('imports.undone')} tone="neutral" />;
  return (
    <ActionButton
      iconOnly={!wide}
      kind="secondary"
      icon={Undo2}
      label={t('imports.undo')}
      endpoint={importsApi.undo}
      params={{ importId: past.id }}
      confirm={{ title: t('imports.undoTitle', { file: past.fileName }), hint: t('imports.undoHint') }}
      onDone={({ voided }) => toast(t('imports.voided', { count: voided }))}
    />
  );
}

export function History(): ReactNode {
  const query = useList(importsApi.list);
  const { building } = useMembership();
  const [formats, now] = [useFormats(), useNow()];
  const describe = ({ added, createdAt, byName }: PastImport): string =>
    `${describeTally(added, building, t)}\n${formats.dayAndTime(createdAt, now)} · ${byName ?? t('imports.commandLine')}`;

  return (
    <Section title={t('imports.history')}>
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <Notice title={t('imports.noHistory')} hint={t('imports.noHistoryHint')} />
          ) : (
            <Card padded={false}>
              {items.map((past) => (
                <Row
                  key={past.id}
                  icon={past.kind === 'charges' ? Receipt : Users}
                  tone={past.undoneAt === null ? 'accent' : 'neutral'}
                  title={past.fileName}
                  subtitle={describe(past)}
                  trailing={past.kind === 'charges' ? <Undo past={past} /> : undefined}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          kind="secondary"
          label={t('common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
