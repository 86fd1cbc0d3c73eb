import { useState } from 'react';
import { PlaceDrawer } from '@/components/entry/PlaceDrawer';
import { ListCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Scroll } from '@/components/ui/Scroll';
import { Drawer } from '@/components/ui/Drawer';
import { LANGUAGES } from '@/lib/i18n';
import { placeName } from '@/lib/places';
import { useProfile } from '@/store/practice';
import { usePreferences, useWords } from '@/store/preferences';
import { ProfileTextForm } from './ProfileTextForm';
import { useSaveProfile } from './use-save-profile';

interface ChoicesProps<Value extends string> {
  title: string;
  values: Value[];
  labels: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

function Choices<Value extends string>({ title, values, labels, chosen, onChoose, onClose }: ChoicesProps<Value>) {
  return (
    <Drawer title={title} onClose={onClose}>
      <Scroll style={{ gap: 0 }}>
        {values.map((value) => (
          <MenuRow
            key={value}
            title={labels[value]}
            selected={value === chosen}
            onPress={() => {
              onChoose(value);
              onClose();
            }}
          />
        ))}
      </Scroll>
    </Drawer>
  );
}

export function ProfileSettings() {
  const t = useWords();
  const words = t.account;
  const { displayName, contactLine, defaultPlaceId } = useProfile();
  const saveProfile = useSaveProfile();
  const { language, scheme } = usePreferences();
  const [open, setOpen] = useState<'displayName' | 'contactLine' | 'place' | 'language' | 'theme'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <ListCard>
        <MenuRow
          icon="person-outline"
          title={words.displayName}
          detail={displayName || words.notSet}
          onPress={() => setOpen('displayName')}
        />
        <MenuRow
          icon="call-outline"
          title={words.contactLine}
          detail={contactLine || words.notSet}
          onPress={() => setOpen('contactLine')}
        />
        <MenuRow
          icon="location-outline"
          title={words.defaultPlace}
          detail={placeName(t, defaultPlaceId)}
          onPress={() => setOpen('place')}
        />
        <MenuRow
          icon="language-outline"
          title={words.language}
          detail={words.languages[language]}
          onPress={() => setOpen('language')}
        />
        <MenuRow
          icon="contrast-outline"
          title={words.theme}
          detail={words.themes[scheme]}
          onPress={() => setOpen('theme')}
        />
      </ListCard>
      {(open === 'displayName' || open === 'contactLine') && (
        <Drawer title={words[open]} onClose={close}>
          <ProfileTextForm field={open} onSaved={close} />
        </Drawer>
      )}
      {open === 'place' && (
        <PlaceDrawer
          title={words.defaultPlace}
          chosenId={defaultPlaceId}
          onClose={close}
          onPick={({ id }) => saveProfile({ defaultPlaceId: id })}
        />
      )}
      {open === 'language' && (
        <Choices
          title={words.language}
          values={['system', ...LANGUAGES]}
          labels={words.languages}
          chosen={language}
          onChoose={(value) => usePreferences.setState({ language: value })}
          onClose={close}
        />
      )}
      {open === 'theme' && (
        <Choices
          title={words.theme}
          values={['system', 'light', 'dark']}
          labels={words.themes}
          chosen={scheme}
          onChoose={(value) => usePreferences.setState({ scheme: value })}
          onClose={close}
        />
      )}
    </>
  );
}
