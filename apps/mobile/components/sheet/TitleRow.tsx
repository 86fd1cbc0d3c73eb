import type { LuckYear } from '@saju/engine';
import { type Session, TEXT_LIMITS } from '@saju/records';
import { useState } from 'react';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { NameForm } from '@/components/ui/NameForm';
import { wordsIn } from '@/lib/i18n';
import { yearInWords } from '@/sheet/parts';
import { useWords } from '@/store/preferences';
import { useRetitleSession } from '@/store/sheet/sessions';
import { useSheetLayout } from '@/store/sheet/sheet';

interface Props {
  session: Session;
  year: LuckYear;
  onSave: () => void;
}

/** The session's title for the client. A new one begins with the year, whose Hanja are slow to type. */
export function TitleRow({ session: { id, clientTitle }, year, onSave }: Props) {
  const t = useWords();
  const onSheet = wordsIn(useSheetLayout().language ?? t.language);
  const retitle = useRetitleSession();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  return (
    <>
      <MenuRow title={t.sheet.title} detail={clientTitle || t.account.notSet} onPress={() => setEditing(true)} />
      {editing && (
        <Drawer title={t.sheet.title} onClose={close}>
          <NameForm
            optional
            label={t.sheet.title}
            hint={t.sheet.titleHint}
            name={clientTitle || `${yearInWords(onSheet, year)} `}
            limit={TEXT_LIMITS.clientTitle}
            onSave={(title) => retitle(id, title).then(onSave).then(close)}
          />
        </Drawer>
      )}
    </>
  );
}
