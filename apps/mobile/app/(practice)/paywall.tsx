import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePlanText } from '@/components/account/use-plan-text';
import { Button } from '@/components/ui/Button';
import { Gradient, ListCard } from '@/components/ui/Card';
import { goBack, Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { withCommas } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { FREE_CLIENTS, type PlanId } from '@/lib/platform/billing';
import { radius, space } from '@/lib/tokens';
import { useAction } from '@/store/data/action';
import { usePlans, useSubscribe } from '@/store/account/plan';
import { useWords } from '@/store/preferences';

type Reason = { for?: string; count?: string };

/** What was left undone by the screen that opened the paywall. */
function undoneText({ billing }: Words, reason: Reason): string | undefined {
  if (reason.for === 'client') return billing.notSaved(FREE_CLIENTS);
  if (reason.for === 'restore') return billing.notRestored(FREE_CLIENTS);
  const count = Number(reason.count);
  return reason.for === 'import' && count > 0 ? billing.notImported(withCommas(count), FREE_CLIENTS) : undefined;
}

export default function PaywallScreen() {
  const t = useWords();
  const undone = undoneText(t, useLocalSearchParams<Reason>());
  const plans = usePlans();
  const obtain = useSubscribe();
  const standing = usePlanText();
  const [chosen, setChosen] = useState<PlanId>('yearly');
  const [message, setMessage] = useState<string>();

  const subscribe = useAction(async (what: PlanId | 'restore') => {
    const outcome = await obtain(what);
    if (outcome !== 'active') return setMessage(t.billing[outcome]);
    toast(t.billing.started);
    goBack();
  });

  return (
    <Screen
      footer={
        <>
          {subscribe.problem ? <Notice kind="error" text={subscribe.problem} /> : message && <Notice text={message} />}
          <Button label={t.billing.subscribe} onPress={() => subscribe.run(chosen)} busy={subscribe.busy} />
        </>
      }
    >
      <Header title={t.billing.title} status={standing} />
      <Scroll>
        {undone && <Notice kind="caution" text={undone} />}
        <Gradient kind="strong" style={{ gap: space.sm, padding: space.xl, borderRadius: radius.drawer }}>
          <Text role="heading" aria-level={2} variant="headline" tone="onPrimary">
            {t.billing.headline}
          </Text>
          <Text tone="onPrimary">{t.billing.pitch(FREE_CLIENTS)}</Text>
        </Gradient>
        <Loaded from={plans}>
          {(offered) => (
            <ListCard>
              {offered.map(({ id }) => (
                <MenuRow
                  key={id}
                  icon="calendar-outline"
                  title={t.billing.plans[id]}
                  detail={t.billing.periods[id]}
                  selected={id === chosen}
                  onPress={() => setChosen(id)}
                />
              ))}
            </ListCard>
          )}
        </Loaded>
        <Notice text={t.billing.noMoney} />
        <Button kind="quiet" label={t.billing.restore} onPress={() => subscribe.run('restore')} />
      </Scroll>
    </Screen>
  );
}
