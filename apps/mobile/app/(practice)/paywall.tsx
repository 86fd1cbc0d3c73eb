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
import { FREE_CLIENTS, localBilling, type PlanId } from '@/lib/platform/billing';
import { radius, space } from '@/lib/tokens';
import { useAction } from '@/store/action';
import { recordPlan } from '@/store/plan';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { useRead } from '@/store/queries';

export default function PaywallScreen() {
  const t = useWords();
  const db = useDb();
  const billing = localBilling(db.accountId);
  const plans = useRead([[], 'plans'], billing.getPlans);
  const standing = usePlanText();
  const [chosen, setChosen] = useState<PlanId>('yearly');
  const [message, setMessage] = useState<string>();

  const subscribe = useAction(async (restoring: boolean) => {
    const status = await (restoring ? billing.restore() : billing.purchase(chosen)).catch(() => null);
    if (status?.plan !== 'pro') return setMessage(status && restoring ? t.billing.nothingToRestore : t.billing.refused);
    await recordPlan(db, status);
    toast(t.billing.started);
    goBack();
  });

  return (
    <Screen
      footer={
        <>
          {subscribe.problem ? <Notice kind="error" text={subscribe.problem} /> : message && <Notice text={message} />}
          <Button label={t.billing.subscribe} onPress={() => subscribe.run(false)} />
        </>
      }
    >
      <Header title={t.billing.title} status={standing} />
      <Scroll>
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
        <Button kind="quiet" label={t.billing.restore} onPress={() => subscribe.run(true)} />
      </Scroll>
    </Screen>
  );
}
