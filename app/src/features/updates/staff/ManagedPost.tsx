import { type PostDetail, updatesApi } from '@resident/domain/features/updates/contract';
import { canChange } from '@resident/domain/features/updates/rules';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats } from '../../../core/membership';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Detail } from '../../../ui/Detail';
import { Divider } from '../../../ui/Divider';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { PostContent } from '../PostContent';
import { Readership } from './Readership';

function audienceOf({ audience, floors, units }: PostDetail): string {
  if (audience === 'building') return t('updates.audience.building');
  const names = audience === 'floors' ? [...floors].sort((a, b) => a - b) : units.map(({ label }) => label);
  return t(`updates.staff.${audience}`, { count: names.length, list: names.join(', ') });
}

/** A post as its manager sees it, with what can be done to it and who has read it. */
export function ManagedPost({ postId }: { postId: string }): ReactNode {
  const navigation = useNavigation();
  const { moment } = useFormats();
  const params = { postId };
  const confirm = { title: t('updates.staff.withdrawTitle'), hint: t('updates.staff.withdrawHint') };
  const withdrawing = { kind: 'secondary', params, confirm } as const;
  return (
    <QueryView query={useRead(updatesApi.get, { params })}>
      {(post) => (
        <>
          {post.status === 'withdrawn' && <Banner tone="neutral" message={t('updates.staff.withdrawn')} />}
          {post.status === 'scheduled' && (
            <Banner
              tone="info"
              icon={Clock}
              message={t('updates.staff.goesOut', { when: moment(post.publishAt) })}
            />
          )}
          <Card>
            <PostContent post={post} audience={audienceOf(post)} />
            {post.pinnedUntil !== null && (
              <Detail icon={Pin}>{t('updates.staff.pinnedUntil', { when: moment(post.pinnedUntil) })}</Detail>
            )}
            {canChange(post) && (
              <>
                <Divider />
                <Stack row wrap gap={space.sm}>
                  <Button
                    kind="secondary"
                    icon={Pencil}
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('EditPost', params)}
                  />
                  <ActionButton
                    {...withdrawing}
                    endpoint={updatesApi.withdraw}
                    label={t(post.otherCopies > 0 ? 'updates.staff.withdrawHere' : 'updates.staff.withdraw')}
                  />
                  {post.otherCopies > 0 && (
                    <ActionButton
                      {...withdrawing}
                      endpoint={updatesApi.withdrawEverywhere}
                      label={t('updates.staff.withdrawEverywhere', { total: post.otherCopies + 1 })}
                    />
                  )}
                </Stack>
              </>
            )}
          </Card>
          {post.status === 'published' && <Readership post={post} />}
        </>
      )}
    </QueryView>
  );
}
