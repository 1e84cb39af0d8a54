import { documentsApi } from '@resident/domain/features/documents/contract';
import type { ReactNode } from 'react';
import { FormButton } from '../../core/FormButton';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { DocumentForm } from './DocumentForm';
import { Shelf } from './Shelf';

/** For those who hold `documents.manage`. */
export function TenancyDocuments({ tenancyId }: { tenancyId: string }): ReactNode {
  const query = useRead(documentsApi.ofTenancy, { params: { tenancyId } });
  const add = (
    <FormButton kind="quiet" label={t('documents.add')}>
      {(close) => <DocumentForm tenancyId={tenancyId} onDone={close} />}
    </FormButton>
  );
  return (
    <Section title={t('documents.title')} action={add}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="muted">{t('documents.empty')}</Text>
          ) : (
            <Shelf documents={items} />
          )
        }
      </QueryView>
    </Section>
  );
}
