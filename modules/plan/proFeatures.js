// What Pro adds, with the sentence that the upsell shows when each feature is blocked.

import { FREE_SENDS_PER_MONTH } from '@lib/limits';

export const PRO_FEATURES = {
  sends: {
    icon: 'paper-plane-outline',
    title: 'Unlimited proposals',
    description: 'Send as many as you can sell.',
    blockedMessage: `You’ve sent this month’s ${FREE_SENDS_PER_MONTH} free proposals.`,
  },
  assign: {
    icon: 'clipboard-outline',
    title: 'Bids and assignments',
    description: 'Bring in subs and estimators, free for them.',
    blockedMessage: 'Assigning a proposal is part of Pro.',
  },
  messages: {
    icon: 'chatbubbles-outline',
    title: 'Messages',
    description: 'Keep every question with its proposal.',
    blockedMessage: 'Messages are part of Pro.',
  },
  team: {
    icon: 'people-outline',
    title: 'Your whole team',
    description: 'One plan for everyone in your company.',
    blockedMessage: 'Inviting team members is part of Pro.',
  },
  sharedLibrary: {
    icon: 'pricetags-outline',
    title: 'Shared products',
    description: 'Everyone quotes from the same price list.',
    blockedMessage: 'Sharing products is part of Pro.',
  },
};
