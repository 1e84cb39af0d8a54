import { documentsApi } from '@resident/domain/features/documents/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FormButton } from '../../core/FormButton';
import { useCan } from '../../core/membership';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { DocumentForm } from './DocumentForm';
import { Shelf } from './Shelf';

export function DocumentsScreen(): ReactNode {
  const query = useRead(documentsApi.list);
  const manages = useCan('documents.manage');
  const add = manages && (
    <FormButton kind="primary" icon={Plus} label={t('documents.add')}>
      {(close) => <DocumentForm onDone={close} />}
    </FormButton>
  );
  return (
    <Screen title={t('documents.title')} actions={add} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(shelves) => {
          const filled = (['household', 'building'] as const).filter((name) => shelves[name].length > 0);
          const hint = t(manages ? 'documents.buildingHint' : 'documents.emptyHint');
          if (filled.length === 0) return <Notice icon={FileText} title={t('documents.empty')} hint={hint} />;
          return filled.map((name) => (
            <Section key={name} title={t(`documents.${name}`)}>
              <Shelf documents={shelves[name]} />
            </Section>
          ));
        }}
      </QueryView>
    </Screen>
  );
}
