import { useState } from 'react';
import { PlaceDrawer } from '@/components/entry/PlaceDrawer';
import { MenuRow } from '@/components/ui/MenuRow';
import { placeName } from '@/lib/places';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { useSaveProfile } from './use-save-profile';

export function DefaultPlaceRow() {
  const t = useWords();
  const title = t.account.defaultPlace;
  const { defaultPlaceId } = useProfile();
  const saveProfile = useSaveProfile();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="location-outline"
        title={title}
        detail={placeName(t, defaultPlaceId)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlaceDrawer
          title={title}
          chosenId={defaultPlaceId}
          onClose={() => setOpen(false)}
          onPick={({ id }) => saveProfile({ defaultPlaceId: id })}
        />
      )}
    </>
  );
}
