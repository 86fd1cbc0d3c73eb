import { useState } from 'react';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Confirm } from '@/components/ui/Confirm';
import { useWords } from '@/store/preferences';

type Destination = { id: string; name: string; solarBirthDate: string };

/** The body of a tall drawer: choose the client to whom a session belongs, and confirm. */
export function MoveSession({ from, onMove }: { from: string; onMove: (to: Destination) => Promise<void> }) {
  const t = useWords();
  const [to, setTo] = useState<Destination>();
  return to ? (
    <Confirm
      harmless
      detail={t.takingBack.moveDetail(to.name, to.solarBirthDate)}
      action={t.takingBack.move}
      onConfirm={() => onMove(to)}
      onCancel={() => setTo(undefined)}
    />
  ) : (
    <ClientPicker taken={[from]} onPick={setTo} />
  );
}
