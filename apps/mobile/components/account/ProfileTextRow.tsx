import { TEXT_LIMITS } from '@saju/records';
import { useState } from 'react';
import { Drawer } from '@/components/ui/Drawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { NameForm } from '@/components/ui/NameForm';
import { useChangeProfile } from '@/store/account/profile';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';

const ICONS = { displayName: 'person-outline', contactLine: 'call-outline' } as const;

/** One of the two lines at the foot of the chart sheet. `plain` is without its icon. */
export function ProfileTextRow({ field, plain }: { field: keyof typeof ICONS; plain?: boolean }) {
  const words = useWords().account;
  const text = useProfile()[field];
  const change = useChangeProfile();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <MenuRow
        icon={plain ? undefined : ICONS[field]}
        title={words[field]}
        detail={text || words.notSet}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Drawer title={words[field]} onClose={close}>
          <NameForm
            optional
            label={words[field]}
            hint={words[`${field}Hint`]}
            name={text}
            limit={TEXT_LIMITS[field]}
            onSave={(typed) => change({ [field]: typed }).then(close)}
          />
        </Drawer>
      )}
    </>
  );
}
