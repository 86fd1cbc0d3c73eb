// In a wide window the rail and the list lie over the left of the one stack, and each screen leaves room for them.
// So no screen is made anew when the window changes, and a covered one keeps its layout.
import type { NavigationState } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { Clients } from '@/components/clients/Clients';
import { Search } from '@/components/search/Search';
import { useTheme } from '@/components/ui/theme';
import { useShortcut } from '@/components/ui/use-shortcut';
import { RAIL } from '@/lib/tokens';
import { resumeSearch, startNewSearch } from '@/store/search/search-start';
import { Place } from './Place';
import { openTab, Rail } from './Rail';
import { SideList } from './SideList';
import { addChart, CLIENTS_TAB } from './Tabs';
import { useListWidth } from './use-list-width';

const CLIENT = 'client/[id]/index';
/** A client looks at these, so they fill the window, with nobody else's name in sight. */
const SHOWN = ['show/[id]', 'sheet/[id]'];
/** These lay themselves out by `useRoom`. Every other screen is one column. */
const WIDE = [CLIENT, 'import', 'session/[id]', ...SHOWN];

export function OnDesk({ name, children }: { name: string; children: ReactNode }) {
  const rail = useTheme().desk && !SHOWN.includes(name) ? RAIL.width : 0;
  const list = useListWidth();
  return (
    <Place wide={WIDE.includes(name)} left={rail + (name === CLIENT ? list : 0)}>
      {children}
    </Place>
  );
}

export function Desk({ state, children }: { state: NavigationState; children: ReactNode }) {
  const { desk } = useTheme();
  const hasList = useListWidth() > 0;
  const { name: front = '', params } = state.routes[state.index] ?? {};
  const tabs = state.routes.find(({ name }) => name === '(tabs)')?.state;
  const tab = tabs?.routes[tabs.index ?? 0]?.name ?? CLIENTS_TAB;
  const isPrivate = !SHOWN.includes(front);

  const client: { id?: string; from?: string } | undefined = front === CLIENT && hasList ? params : undefined;
  // Results quote notes, so they stand only beside a client who was chosen among them.
  const besideClient = client && (client.from === 'search' ? 'search' : CLIENTS_TAB);
  const list = front === '(tabs)' ? tab : besideClient;
  const chosenIn = (name: string) => (list === name ? client?.id : undefined);

  useShortcut(isPrivate && front !== 'client/new' && 'add', addChart);
  useShortcut(isPrivate && 'find', () => {
    // An editor saves before it closes, and the name that is typed meanwhile must not go into its note.
    Keyboard.dismiss();
    startNewSearch();
    openTab('/search', front);
  });
  // On coming to this tab, but not on coming back from a result, which the keyboard would hide.
  useEffect(() => {
    if (tab === 'search') resumeSearch();
  }, [tab]);
  // The next account must not find this one's search.
  useEffect(() => startNewSearch, []);

  return (
    <View style={{ flex: 1 }}>
      {desk && isPrivate && <Rail {...{ tab, front }} />}
      {desk && (
        <>
          <SideList name="clients" shown={list === CLIENTS_TAB} chosen={chosenIn(CLIENTS_TAB)}>
            <Clients />
          </SideList>
          <SideList name="search" shown={list === 'search'} chosen={chosenIn('search')}>
            <Search shown={list === 'search'} />
          </SideList>
        </>
      )}
      {children}
    </View>
  );
}
