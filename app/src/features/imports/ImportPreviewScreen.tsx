import { type ImportOptions, importsApi, type Preview } from '@resident/domain/features/imports/contract';
import { addsAnything, describeTally } from '@resident/domain/features/imports/describe';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { call } from '../../core/api';
import { useMembership } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { ColumnChooser } from './ColumnChooser';
import { Lines } from './Lines';
import { Questions } from './Questions';
import { useSpreadsheet } from './useSpreadsheet';

function obstacle({ counts, adds }: Preview): string | undefined {
  if (counts.problems > 0) return t('imports.fixFirst', { count: counts.problems });
  if (counts.unanswered > 0) return t('imports.answerFirst', { count: counts.unanswered });
  return addsAnything(adds) ? undefined : t('imports.addsNothingHint');
}

export function ImportPreviewScreen({ route, navigation }: ScreenProps<'ImportPreview'>): ReactNode {
  const { kind, draftId } = route.params;
  const { id: membershipId, building } = useMembership();
  const [options, setOptions] = useState<ImportOptions>({ kind, columns: [], due: null, answers: [] });
  const change = (changed: Partial<ImportOptions>): void => setOptions({ ...options, ...changed });
  const given = { params: { membershipId, draftId }, body: options };
  // The last preview stays on screen while the next is worked out, and none is saved on the device.
  const query = useQuery({
    queryKey: [importsApi.preview.path, given],
    queryFn: () => call(importsApi.preview, given),
    meta: { saved: false, topics: importsApi.run.topics },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { run, busy, error } = useAction(importsApi.run);
  const another = useSpreadsheet((id) => {
    // Answers about lines would fall on other rows of the new file.
    change({ answers: [] });
    navigation.setParams({ draftId: id });
  });

  const leave = (): void => navigation.popTo('Imports', { kind });
  const submit = (): void => {
    run(given).then(
      ({ added }) => {
        toast(t('imports.added', { what: describeTally(added, building, t) }));
        leave();
      },
      () => undefined,
    );
  };
  const form = { submit, busy: busy || query.isPlaceholderData, error: error?.message, faulty: false };

  return (
    <Screen
      title={t('imports.preview')}
      eyebrow={query.data?.fileName}
      onBack={leave}
      footer={
        query.data && (
          <Submit
            form={form}
            label={t(`imports.run.${kind}`)}
            blocked={busy ? undefined : obstacle(query.data)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(preview) => (
          <>
            {(addsAnything(preview.adds) || preview.counts.problems + preview.counts.unanswered === 0) && (
              <Card>
                <Stack gap={space.xs}>
                  <Text variant="muted">{t('imports.wouldAdd')}</Text>
                  <Text variant="heading">{describeTally(preview.adds, building, t)}</Text>
                  {preview.adds.invites > 0 && <Text variant="muted">{t('imports.noEmailSent')}</Text>}
                </Stack>
              </Card>
            )}
            <Questions preview={preview} options={options} onChange={change} />
            <Stack row wrap>
              <ColumnChooser preview={preview} options={options} onChange={change} />
              <Button
                kind="secondary"
                icon={FileUp}
                label={t('imports.chooseAgain')}
                onPress={another.choose}
                busy={another.busy}
              />
            </Stack>
            {another.error !== undefined && <Banner tone="danger" message={another.error} />}
            <Lines key={Math.sign(preview.counts.problems)} preview={preview} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
