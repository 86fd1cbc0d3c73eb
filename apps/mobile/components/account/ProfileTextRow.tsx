import { useState } from 'react';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { ProfileTextForm } from './ProfileTextForm';

const ICONS = { displayName: 'person-outline', contactLine: 'call-outline' } as const;

export function ProfileTextRow({ field }: { field: keyof typeof ICONS }) {
  const words = useWords().account;
  const text = useProfile()[field];
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <MenuRow icon={ICONS[field]} title={words[field]} detail={text || words.notSet} onPress={() => setOpen(true)} />
      {open && (
        <Drawer title={words[field]} onClose={close}>
          <ProfileTextForm field={field} onSaved={close} />
        </Drawer>
      )}
    </>
  );
}
