import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ClientItem } from '@/components/clients/ClientItem';
import { Card } from '@/components/ui/Card';
import { Marked } from '@/components/ui/Marked';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import type { ClientHit } from '@/store/search/search';

/** A client who was found and, under her, the words of her standing note that matched, which open it there. */
export function ClientResult({ hit }: { hit: ClientHit }) {
  const t = useWords();
  const note = hit.matched.standingNote;
  const open = () => router.push({ pathname: '/standing-note/[id]', params: { id: hit.id, ...note?.at } });
  return (
    <>
      <ClientItem client={hit} />
      {note && (
        <Touchable testID="standing-note" onPress={open} style={styles.target}>
          <Card style={styles.card}>
            <Text variant="detail">
              <Text variant="label" tone="muted">{`${t.standingNote.title} `}</Text>
              <Marked {...note} />
            </Text>
          </Card>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({ target: { paddingVertical: space.xs }, card: { paddingVertical: 14 } });
