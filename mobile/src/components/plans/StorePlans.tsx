import type { Plan } from '@tabelou/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryPlaceholder } from '@/components/ui/QueryState';
import { ApiError } from '@/lib/api-error';
import { submitReceipt } from '@/services/api/account.api';
import type { Billing } from '@/services/app-services';
import { updateCurrentUser } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';
import { PlanCard } from './PlanCard';

/** The plans as a billing vendor sells them. */
export function StorePlans({
  billing,
  currentPlan,
}: {
  billing: Billing;
  currentPlan: Plan;
}): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['store-plans'], queryFn: () => billing.getPlans() });
  const activation = useMutation({
    meta: { showsOwnError: true },
    async mutationFn(requestReceipt: () => Promise<string | null>) {
      const receipt = await requestReceipt();
      if (receipt === null) return false;
      updateCurrentUser(await submitReceipt(receipt));
      showToast(t('plans.activated'));
      return true;
    },
    // An API error comes after the payment, so the user restores instead of paying again.
    onError: (error) =>
      showToast(t(error instanceof ApiError ? 'errors.invalid_receipt' : 'plans.failed')),
  });

  function restorePurchase(): void {
    activation.mutate(() => billing.restore(), {
      onSuccess: (isRestored) => isRestored || showToast(t('plans.nothingToRestore')),
    });
  }

  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <>
      {query.data.map(({ id, price }) => (
        <PlanCard key={id} plan={id} price={price}>
          {id !== currentPlan && (
            <Button
              label={t(`plans.buy.${id}`)}
              isDisabled={activation.isPending}
              onPress={() => activation.mutate(() => billing.purchase(id))}
            />
          )}
        </PlanCard>
      ))}
      <Button
        variant="secondary"
        label={t('plans.restore')}
        isDisabled={activation.isPending}
        onPress={restorePurchase}
      />
      {currentPlan !== 'free' && (
        <Button variant="secondary" label={t('plans.manage')} onPress={() => billing.manage()} />
      )}
    </>
  );
}
