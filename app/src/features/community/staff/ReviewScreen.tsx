import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { ReviewDetail } from './ReviewDetail';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const back = (): void => navigation.goBack();
  return (
    <Screen title={t('community.moderation.review')} onBack={back}>
      <Card>
        <ReviewDetail reviewId={route.params.reviewId} onClosed={back} />
      </Card>
    </Screen>
  );
}
