import { filesApi } from '@resident/domain/core/files';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Image, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canShareFiles } from '../../platform/documents';
import { IconButton } from '../../ui/IconButton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ToastLayer } from '../../ui/ToastHost';
import { t } from '../../ui/translate';
import { space, useColors } from '../../ui/theme';
import { QueryView } from '../QueryView';
import { useDownload } from './useDownload';
import { usePhoto } from './usePhoto';

interface Props {
  keys: string[];
  index: number;
  /** Nothing to show closes the viewer. */
  onShow: (index: number | undefined) => void;
}

/** Saves or shares the photo on show. */
function Keep({ fileKey, name, how }: { fileKey: string; name: string; how: 'save' | 'share' }): ReactNode {
  const { start, busy } = useDownload(filesApi.download, how);
  return (
    <IconButton
      icon={how === 'save' ? Download : Share2}
      label={t(`files.${how}`, { name })}
      disabled={busy}
      onPress={() => start(name, { params: { fileKey } })}
    />
  );
}

export function PhotoViewer({ keys, index, onShow }: Props): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const fileKey = keys[index] ?? '';
  const photo = usePhoto(fileKey, 'full');
  const name = `${t('files.photo', { position: index + 1 })}.${photo.data?.startsWith('data:image/png') ? 'png' : 'jpg'}`;
  const title = t('files.photoOf', { position: index + 1, total: keys.length });
  const close = (): void => onShow(undefined);
  const step = (by: number): void => onShow((index + by + keys.length) % keys.length);

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <Stack grow style={{ backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom }}>
        <Stack row gap={space.xs} style={styles.bar}>
          <Stack grow>
            <Text variant="heading">{title}</Text>
          </Stack>
          {keys.length > 1 && (
            <>
              <IconButton icon={ChevronLeft} label={t('files.previous')} onPress={() => step(-1)} />
              <IconButton icon={ChevronRight} label={t('files.next')} onPress={() => step(1)} />
            </>
          )}
          <IconButton icon={X} label={t('common.close')} onPress={close} />
        </Stack>
        <QueryView query={photo}>
          {(uri) => (
            <Image source={{ uri }} accessible aria-label={title} resizeMode="contain" style={styles.photo} />
          )}
        </QueryView>
        {photo.data !== undefined && (
          <Stack row justify="center">
            <Keep fileKey={fileKey} name={name} how="save" />
            {canShareFiles && <Keep fileKey={fileKey} name={name} how="share" />}
          </Stack>
        )}
      </Stack>
      <ToastLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { paddingStart: space.lg, paddingEnd: space.sm, paddingTop: space.sm },
  photo: { flex: 1 },
});
