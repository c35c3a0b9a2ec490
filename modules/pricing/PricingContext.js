// Gives the screen's fields the actions of pricingService, bound to the open proposal.

import { createContext, use } from 'react';

export const PricingContext = createContext(null);

export function usePricingActions() {
  return use(PricingContext);
}
