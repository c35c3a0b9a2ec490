// Route names.

export const ROUTES = {
  SIGN_IN: 'SignIn',
  SIGN_UP: 'SignUp',
  RESET_PASSWORD: 'ResetPassword',
  EMAIL_LINK: 'EmailLink',
  COMPLETE_PROFILE: 'CompleteProfile',

  TABS: 'Tabs',
  PIPELINE: 'Pipeline',
  LIBRARY: 'Library',
  TEAM: 'Team',
  SETTINGS: 'Settings',

  NEW_OPPORTUNITY: 'NewOpportunity',
  EDIT_OPPORTUNITY: 'EditOpportunity',
  OPPORTUNITY: 'Opportunity',
  OPPORTUNITY_STATUS: 'OpportunityStatus',

  SCOPE_BUILDER: 'ScopeBuilder',
  PRICING: 'Pricing',
  PREVIEW: 'Preview',
  BIDS: 'Bids',
  ASSIGNED_PROPOSAL: 'AssignedProposal',
  VERSION: 'Version',
  SIGNING: 'Signing',
  MESSAGES: 'Messages',

  LIBRARY_ITEM: 'LibraryItem',
  PRODUCT_IMPORT: 'ProductImport',

  COMPANY_PROFILE: 'CompanyProfile',
  PLAN: 'Plan',
  DELETE_ACCOUNT: 'DeleteAccount',
  SYNC_QUEUE: 'SyncQueue',
};
