import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import type { ReactNode } from 'react';
import { useCan } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { AmenityForm } from './AmenityForm';

export function AmenityEditorScreen({ route, navigation }: ScreenProps<'AmenityEditor'>): ReactNode {
  const amenityId = route.params?.amenityId;
  const query = useRead(amenitiesApi.get, { params: { amenityId } }, { enabled: amenityId !== undefined });
  const manages = useCan('amenities.manage');
  const show = ({ id }: { id: string }): void => {
    toast(t('common.saved'));
    navigation.popTo('Amenity', { amenityId: id }, { merge: true });
  };

  return (
    <Screen
      title={t(amenityId ? 'amenities.editor.edit' : 'amenities.staff.add')}
      onBack={() => navigation.goBack()}
    >
      {!manages && <Notice title={t('errors.forbidden')} />}
      {manages &&
        (amenityId ? (
          <QueryView query={query}>{(amenity) => <AmenityForm amenity={amenity} onDone={show} />}</QueryView>
        ) : (
          <AmenityForm onDone={show} />
        ))}
    </Screen>
  );
}
