import { useEffect, useState } from 'react';
import { STORE_TITLES } from '../../domain/account/storeTitles';
import { useAction, type Action } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import type { PurchaseResult, RestoreResult } from '../../services/Billing';
import type { Plan } from '../../services/StoreBilling';
import type { ToneName } from '../../theme/tokens';

const RESULT_TEXTS: Record<PurchaseResult | RestoreResult, string> = {
  purchased: 'You’re subscribed. Thank you!',
  restored: 'Your subscription is restored.',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  pending:
    'Your payment is waiting for approval. Your subscription starts once it goes through.',
  nothingToRestore:
    'There is no subscription to restore. Check that this phone uses the store account you subscribed with.',
};

export interface PlanPurchase {
  /** Undefined while they load, and empty when the store gave none. */
  plans: Plan[] | undefined;
  reloadPlans: () => void;
  selectedPlan: Plan | undefined;
  selectPlan: (plan: Plan) => void;
  subscribe: Action<[Plan]>;
  restore: Action<[]>;
  /** Why the last attempt started no subscription, or why no plan is offered. */
  notice: { text: string; tone: ToneName } | undefined;
}

export function usePlanPurchase(): PlanPurchase {
  const { billing, platform, reportError, storeBilling } = useDependencies();
  const { showMessage } = useFeedback();
  const [plans, setPlans] = useState<Plan[]>();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const [notice, setNotice] = useState<PlanPurchase['notice']>();

  useEffect(() => {
    if (!plans) {
      storeBilling.listPlans().then(setPlans, (error: unknown) => {
        reportError(error);
        setPlans([]);
      });
    }
  }, [plans, reportError, storeBilling]);

  async function showResult(
    attempt: Promise<PurchaseResult | RestoreResult>,
  ): Promise<void> {
    setNotice(undefined);
    const result = await attempt;
    if (result === 'purchased' || result === 'restored') {
      showMessage(RESULT_TEXTS[result]);
    } else {
      setNotice({ text: RESULT_TEXTS[result], tone: 'info' });
    }
  }

  const showError = (text: string): void => setNotice({ text, tone: 'error' });
  const subscribe = useAction(
    (plan: Plan) => showResult(billing.purchase(plan.id)),
    showError,
  );
  const restore = useAction(() => showResult(billing.restore()), showError);

  const noPlansNotice: PlanPurchase['notice'] = {
    text: `Prices didn’t load. Check that you’re online and signed in to ${STORE_TITLES[platform]}.`,
    tone: 'error',
  };

  return {
    plans,
    reloadPlans() {
      setNotice(undefined);
      setPlans(undefined);
    },
    selectedPlan: chosenPlan ?? plans?.[0],
    selectPlan: setChosenPlan,
    subscribe,
    restore,
    notice: notice ?? (plans?.length === 0 ? noPlansNotice : undefined),
  };
}
