import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { Drawer } from '@/components/ui/Drawer';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { discardDraft } from '@/db/drafts';
import { dotted } from '@/lib/format';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { useDrafts } from '@/store/sessions';

/** Each note that was left unfinished, until it is continued or discarded: all of them, or those `of` one client. */
export function DraftOffers({ of }: { of?: string }) {
  const t = useWords();
  const db = useDb();
  const drafts = useDrafts().data?.filter(({ clientId }) => !of || clientId === of) ?? [];
  const [discarding, setDiscarding] = useState<string>();
  const close = () => setDiscarding(undefined);
  return (
    <>
      {drafts.map(({ sessionId, clientId, clientName, fields }) => (
        <Notice key={sessionId} kind="caution" text={t.sessions.draftTitle}>
          <Text variant="detail" numberOfLines={2}>
            {dotted(clientName, fields.topic, fields.note?.slice(0, 120).replace(/\s+/g, ' '))}
          </Text>
          <Text variant="caption" tone="secondary">
            {t.sessions.draftHoldsSync}
          </Text>
          <Row>
            <Button fill kind="quiet" label={t.sessions.discardDraft} onPress={() => setDiscarding(sessionId)} />
            <Button
              fill
              label={t.sessions.continueDraft}
              onPress={() => router.push(`/session/${sessionId}?client=${clientId}`)}
            />
          </Row>
        </Notice>
      ))}
      {discarding && (
        <Drawer title={t.sessions.discardDraftTitle} onClose={close}>
          <Confirm
            detail={t.sessions.discardDraftDetail}
            action={t.sessions.discardDraft}
            onConfirm={() => discardDraft(db, discarding).then(close)}
            onCancel={close}
          />
        </Drawer>
      )}
    </>
  );
}
