// Pricing: the Pricing & layout screen, the live layout, and an assignee's price summary.

export { default as LiveLayout } from './LiveLayout';
export { default as PriceSummary } from './PriceSummary';
export { default as PricingView } from './PricingView';
