import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Drawer } from '@/components/ui/Drawer';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { dotted, firstWords } from '@/lib/format';
import { useWords } from '@/store/preferences';
import { useDiscardDraft, useDraftOffers } from '@/store/sessions/sessions';
import { openStandingNote } from './StandingNoteEntry';

/** The notes that were last left unfinished, until they are continued or discarded: anyone's, or those `of` one client. */
export function DraftOffers({ of }: { of?: string }) {
  const t = useWords();
  // The client may be looking on: at her own screen, and at a desk's list, which stands beside her chart.
  const quotes = !useTheme().desk && !of;
  const discardDraft = useDiscardDraft();
  const drafts = useDraftOffers(of).data ?? [];
  const more = (drafts[0]?.total ?? 0) - drafts.length;
  const [discarding, setDiscarding] = useState<string>();
  const close = () => setDiscarding(undefined);
  return (
    <>
      {drafts.map(({ id, clientId, clientName, topic, firstLines }) => (
        <Notice key={id} kind="caution" text={t.sessions.draftTitle}>
          <Text variant="detail" numberOfLines={2}>
            {dotted(
              clientName,
              id === clientId && t.standingNote.title,
              quotes && dotted(firstWords(topic, 40), firstWords(firstLines)),
            )}
          </Text>
          <Row>
            <Button fill kind="quiet" label={t.sessions.discardDraft} onPress={() => setDiscarding(id)} />
            <Button
              fill
              label={t.sessions.continueDraft}
              onPress={() =>
                id === clientId ? openStandingNote(id) : router.push(`/session/${id}?client=${clientId}`)
              }
            />
          </Row>
        </Notice>
      ))}
      {more > 0 && (
        <Text variant="caption" tone="caution">
          {t.sessions.moreDrafts(more)}
        </Text>
      )}
      {discarding && (
        <Drawer title={t.sessions.discardDraftTitle} onClose={close}>
          <Confirm
            detail={t.sessions.discardDraftDetail}
            action={t.sessions.discardDraft}
            onConfirm={() => discardDraft(discarding).then(close)}
            onCancel={close}
          />
        </Drawer>
      )}
    </>
  );
}
