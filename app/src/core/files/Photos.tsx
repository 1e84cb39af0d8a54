import { type ReactNode, useState } from 'react';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { radius, space } from '../../ui/theme';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

/** Private photos as thumbnails, each of which opens at full size. */
export function Photos({ keys }: { keys: string[] }): ReactNode {
  const [shown, setShown] = useState<number>();
  if (keys.length === 0) return null;
  return (
    <Stack row wrap gap={space.sm}>
      {keys.map((key, index) => {
        const label = t('files.photo', { position: index + 1 });
        return (
          <Pressable
            key={key}
            aria-label={label}
            onPress={() => setShown(index)}
            style={{ borderRadius: radius.control }}
          >
            <Thumbnail fileKey={key} label={label} />
          </Pressable>
        );
      })}
      {shown !== undefined && <PhotoViewer keys={keys} index={shown} onShow={setShown} />}
    </Stack>
  );
}
