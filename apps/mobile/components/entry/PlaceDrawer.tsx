import type { Place } from '@saju/engine';
import { useMemo, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { MenuRow } from '@/components/ui/MenuRow';
import { Gutter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Drawer } from '@/components/ui/Drawer';
import { degrees } from '@/lib/chart/ledger';
import { dotted } from '@/lib/format';
import { findPlaces, regionName } from '@/lib/places';
import { useWords } from '@/store/preferences';

interface Props {
  chosenId?: string;
  /** The search that it opens with. */
  startWith?: string;
  onPick: (place: Place) => void;
  onClose: () => void;
}

/** The body of a tall drawer in which a place is searched for. */
export function PlacePicker({ chosenId, startWith = '', onPick, onClose }: Props) {
  const t = useWords();
  const [query, setQuery] = useState(startWith);
  const places = useMemo(() => findPlaces(query), [query]);
  return (
    <>
      <Gutter>
        <SearchField
          autoFocus
          label={t.search.title}
          placeholder={t.entry.findPlace}
          query={query}
          onChange={setQuery}
        />
      </Gutter>
      <List
        items={places}
        restartOn={query}
        empty={<EmptyState icon="location-outline" title={t.entry.noPlace} detail={t.entry.noPlaceDetail} />}
        row={(place) => (
          <MenuRow
            title={place[t.language]}
            detail={dotted(regionName(t, place), degrees(place.longitude))}
            selected={place.id === chosenId}
            onPress={() => {
              onClose();
              onPick(place);
            }}
          />
        )}
      />
    </>
  );
}

export function PlaceDrawer({ title, ...picker }: Props & { title: string }) {
  return (
    <Drawer tall title={title} onClose={picker.onClose}>
      <PlacePicker {...picker} />
    </Drawer>
  );
}
