import { type Language, languageNames, languages } from '@resident/domain/core/text';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import type { ReactNode } from 'react';
import { showChoice } from '../../core/language';
import { useMe } from '../../core/reads';
import { useAction } from '../../core/useAction';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { t } from '../../ui/translate';

export function LanguageChoice(): ReactNode {
  const chosen = useMe().data?.language ?? null;
  const { run, error } = useAction(accountsApi.chooseLanguage);

  // Shown first, because the request is what tells the server the device's language.
  async function choose(language: Language | null): Promise<void> {
    await showChoice(language);
    await run({ body: { language } }).catch(() => showChoice(chosen));
  }

  return (
    <Card>
      <Choice
        label={t('accounts.language.label')}
        hint={t('accounts.language.hint')}
        error={error?.message}
        options={[
          { value: 'device' as const, label: t('accounts.language.device') },
          ...languages.map((value) => ({ value, label: languageNames[value] })),
        ]}
        value={chosen ?? 'device'}
        onChange={(value) => void choose(value === 'device' ? null : value)}
      />
    </Card>
  );
}
