import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { radius, space, useColors } from '../../ui/theme';
import { Thumbnail, tile } from './Thumbnail';
import type { PendingUpload, Uploads } from './useUploads';

/** The photos of a form: those that are stored, then those on their way. */
export function UploadTiles({ uploads }: { uploads: Uploads }): ReactNode {
  const { keys, pending } = uploads;
  const nameAt = (index: number): string => t('files.photo', { position: index + 1 });
  if (keys.length + pending.length === 0) return null;
  return (
    <Stack row wrap gap={space.md} style={styles.tiles}>
      {keys.map((key, index) => (
        <Removable key={key} name={nameAt(index)} onRemove={() => uploads.remove(key)}>
          <Thumbnail fileKey={key} label={nameAt(index)} />
        </Removable>
      ))}
      {pending.map((upload, index) => {
        const name = nameAt(keys.length + index);
        return (
          <Removable key={upload.file.uri} name={name} onRemove={() => uploads.discard(upload.file)}>
            <PendingTile upload={upload} name={name} onRetry={() => uploads.retry(upload.file)} />
          </Removable>
        );
      })}
    </Stack>
  );
}

function Removable(props: { name: string; onRemove: () => void; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View>
      {props.children}
      <Pressable
        aria-label={t('files.removeFile', { name: props.name })}
        onPress={props.onRemove}
        style={styles.remove}
        hoverStyle={styles.hovered}
      >
        <View style={[styles.cross, { backgroundColor: colors.text }]}>
          <X size={14} color={colors.surface} aria-hidden />
        </View>
      </Pressable>
    </View>
  );
}

function PendingTile(props: { upload: PendingUpload; name: string; onRetry: () => void }): ReactNode {
  const { upload, name, onRetry } = props;
  const colors = useColors();
  const failed = upload.error !== undefined;
  const percent = Math.round(upload.progress * 100);
  return (
    <View style={[tile, { backgroundColor: failed ? colors.dangerSoft : colors.neutralSoft }]}>
      <Image source={{ uri: upload.file.uri }} aria-hidden style={[StyleSheet.absoluteFill, styles.faded]} />
      {failed ? (
        <View style={styles.retry}>
          <IconButton icon={RotateCw} label={t('files.retryFile', { name })} onPress={onRetry} />
        </View>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('files.uploading', { name })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.surface }]}
        >
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingVertical: space.sm },
  remove: { position: 'absolute', top: -space.sm, end: -space.sm, alignItems: 'flex-end' },
  hovered: { opacity: 0.8 },
  cross: { padding: 5, borderRadius: radius.pill },
  faded: { opacity: 0.35 },
  retry: { position: 'absolute', bottom: 0, start: 0 },
  track: { width: '75%', borderRadius: radius.pill, overflow: 'hidden' },
  bar: { height: 6 },
});
