import { type Pages, storesApi } from '@resident/domain/features/stores/contract';
import { pageNames } from '@resident/domain/features/stores/rules';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { pageUrl, PublicLinks } from './PublicLinks';

const heights = { privacy: 220, terms: 220, contact: 120 };

function PagesForm({ pages }: { pages: Pages }): ReactNode {
  const save = useAction(storesApi.savePages);
  const form = useForm({
    schema: storesApi.savePages.body,
    initial: pages,
    submit: (body) => save.run({ body }).then(() => toast(t('stores.editor.published'))),
  });
  return (
    <>
      <Text>{t('stores.editor.hint')}</Text>
      {pageNames.map((name) => (
        <TextField
          key={name}
          label={t(`stores.pages.${name}`)}
          hint={pageUrl(name)}
          multiline
          style={{ height: heights[name] }}
          {...form.field(name)}
        />
      ))}
      <Submit form={form} label={t('stores.editor.publish')} />
      <PublicLinks />
    </>
  );
}

export function PublicPagesScreen({ navigation }: ScreenProps<'PublicPages'>): ReactNode {
  const query = useRead(storesApi.pages);
  return (
    <Screen title={t('stores.editor.title')} onBack={() => navigation.goBack()}>
      <QueryView query={query}>{(pages) => <PagesForm pages={pages} />}</QueryView>
    </Screen>
  );
}
