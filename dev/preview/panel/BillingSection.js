import {
  CONNECTIONS,
  PLANS,
  PURCHASE_RESULTS,
  STORES,
} from '~dev/fakes/fakeBillingService';
import {useFakeState} from '../useFakeState';
import {StateCheckbox, StateSelect} from './controls';

export function BillingSection({services: {billing}}) {
  const {state} = billing;
  const {pendingProductId} = useFakeState(state);
  return (
    <section>
      <h2>Store billing</h2>
      <StateSelect label="Plan" state={state} stateKey="plan" options={PLANS} />
      <StateSelect
        label="Store connection"
        state={state}
        stateKey="connection"
        options={CONNECTIONS}
      />
      <StateSelect
        label="Next purchase"
        state={state}
        stateKey="purchaseResult"
        options={PURCHASE_RESULTS}
      />
      {pendingProductId && (
        <button onClick={billing.approvePendingPurchase}>
          Approve the pending purchase
        </button>
      )}
      <StateCheckbox
        label="Has a purchase to restore"
        state={state}
        stateKey="hasUnsyncedPurchase"
      />
      <StateSelect
        label="Store"
        state={state}
        stateKey="store"
        options={STORES}
      />
      <StateCheckbox label="Auto-renewal" state={state} stateKey="willRenew" />
      <p>Store and auto-renewal apply on relaunch or foreground.</p>
    </section>
  );
}
