// The plan: its status, the access check for Pro features, and purchases.

export { default as PlanRow } from './components/PlanRow';
export { default as PlanView } from './PlanView';
export { default as UpsellHost } from './UpsellHost';
export { requirePro } from './upsellStore';
export { usePlan } from './usePlan';
