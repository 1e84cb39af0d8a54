import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryView } from '../../../core/QueryView';
import { Divider } from '../../../ui/Divider';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { Composer } from '../Composer';
import { useRequest } from '../queries';
import { RequestOverview } from '../RequestOverview';
import { Timeline } from '../Timeline';

interface Props {
  requestId: string;
  onOpen: (requestId: string) => void;
}

/** The chosen request, beside the queue. */
export function RequestPane({ requestId, onOpen }: Props): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <QueryView query={useRequest(requestId)}>
      {(request) => (
        <View style={styles.pane}>
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View>
              <Text variant="muted">{t('maintenance.numbered', { number: request.number })}</Text>
              <RequestOverview request={request} onOpen={onOpen} />
            </View>
            <Timeline events={request.events} />
          </ScrollView>
          <Divider />
          <View style={styles.composer}>
            <Composer request={request} onSent={() => scroller.current?.scrollToEnd()} />
          </View>
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The scroll bar and the line reach the edges of the card around the pane.
  pane: { flex: 1, margin: -space.lg },
  content: { padding: space.lg, gap: space.lg },
  composer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
