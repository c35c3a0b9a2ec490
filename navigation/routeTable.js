// Every route with its screen, path and page title.

import { ROUTES } from '@constants/routes';
import AssignedProposalScreen from '@screens/AssignedProposalScreen';
import BidsScreen from '@screens/BidsScreen';
import CompanyProfileScreen from '@screens/CompanyProfileScreen';
import CompleteProfileScreen from '@screens/CompleteProfileScreen';
import DeleteAccountScreen from '@screens/DeleteAccountScreen';
import EditOpportunityScreen from '@screens/EditOpportunityScreen';
import EmailLinkScreen from '@screens/EmailLinkScreen';
import LibraryItemScreen from '@screens/LibraryItemScreen';
import LibraryScreen from '@screens/LibraryScreen';
import MessagesScreen from '@screens/MessagesScreen';
import NewOpportunityScreen from '@screens/NewOpportunityScreen';
import OpportunityScreen from '@screens/OpportunityScreen';
import OpportunityStatusScreen from '@screens/OpportunityStatusScreen';
import PipelineScreen from '@screens/PipelineScreen';
import PlanScreen from '@screens/PlanScreen';
import PreviewScreen from '@screens/PreviewScreen';
import PricingScreen from '@screens/PricingScreen';
import ProductImportScreen from '@screens/ProductImportScreen';
import ResetPasswordScreen from '@screens/ResetPasswordScreen';
import ScopeBuilderScreen from '@screens/ScopeBuilderScreen';
import SettingsScreen from '@screens/SettingsScreen';
import SignInScreen from '@screens/SignInScreen';
import SignUpScreen from '@screens/SignUpScreen';
import SigningScreen from '@screens/SigningScreen';
import SyncQueueScreen from '@screens/SyncQueueScreen';
import TeamScreen from '@screens/TeamScreen';
import VersionScreen from '@screens/VersionScreen';

export const SIGNED_OUT_ROUTES = [
  { name: ROUTES.SIGN_IN, component: SignInScreen, path: 'sign-in', title: 'Sign in' },
  { name: ROUTES.SIGN_UP, component: SignUpScreen, path: 'sign-up', title: 'Sign up' },
  {
    name: ROUTES.RESET_PASSWORD,
    component: ResetPasswordScreen,
    path: 'reset-password',
    title: 'Reset password',
  },
];

export const EMAIL_LINK_ROUTE = {
  name: ROUTES.EMAIL_LINK,
  component: EmailLinkScreen,
  path: 'sign-in-link',
  title: 'Sign in by link',
};

export const COMPLETE_PROFILE_ROUTE = {
  name: ROUTES.COMPLETE_PROFILE,
  component: CompleteProfileScreen,
  path: 'complete-profile',
  title: 'Finish signing up',
};

export const TAB_ROUTES = [
  {
    name: ROUTES.PIPELINE,
    component: PipelineScreen,
    path: 'pipeline',
    title: 'Pipeline',
    icon: 'albums-outline',
  },
  {
    name: ROUTES.LIBRARY,
    component: LibraryScreen,
    path: 'library',
    title: 'Library',
    icon: 'library-outline',
  },
  { name: ROUTES.TEAM, component: TeamScreen, path: 'team', title: 'Team', icon: 'people-outline' },
  {
    name: ROUTES.SETTINGS,
    component: SettingsScreen,
    path: 'settings',
    title: 'Settings',
    icon: 'settings-outline',
  },
];

export const DETAIL_ROUTES = [
  {
    name: ROUTES.NEW_OPPORTUNITY,
    component: NewOpportunityScreen,
    path: 'opportunities/new',
    title: 'New opportunity',
  },
  {
    name: ROUTES.OPPORTUNITY,
    component: OpportunityScreen,
    path: 'opportunities/:opportunityId',
    title: 'Opportunity',
  },
  {
    name: ROUTES.EDIT_OPPORTUNITY,
    component: EditOpportunityScreen,
    path: 'opportunities/:opportunityId/edit',
    title: 'Edit opportunity',
  },
  {
    name: ROUTES.OPPORTUNITY_STATUS,
    component: OpportunityStatusScreen,
    path: 'opportunities/:opportunityId/status',
    title: 'Opportunity status',
  },
  {
    name: ROUTES.SCOPE_BUILDER,
    component: ScopeBuilderScreen,
    path: 'proposals/:proposalId/scope',
    title: 'Scope',
  },
  {
    name: ROUTES.PRICING,
    component: PricingScreen,
    path: 'proposals/:proposalId/pricing',
    title: 'Pricing & layout',
  },
  {
    name: ROUTES.PREVIEW,
    component: PreviewScreen,
    path: 'proposals/:proposalId/preview',
    title: 'Preview & send',
  },
  { name: ROUTES.BIDS, component: BidsScreen, path: 'proposals/:proposalId/bids', title: 'Bids' },
  {
    name: ROUTES.ASSIGNED_PROPOSAL,
    component: AssignedProposalScreen,
    path: 'proposals/:proposalId/assigned',
    title: 'Assigned proposal',
  },
  {
    name: ROUTES.MESSAGES,
    component: MessagesScreen,
    path: 'proposals/:proposalId/messages',
    title: 'Messages',
  },
  {
    name: ROUTES.VERSION,
    component: VersionScreen,
    path: 'proposals/:proposalId/versions/:version',
    title: 'Version',
  },
  {
    name: ROUTES.SIGNING,
    component: SigningScreen,
    path: 'proposals/:proposalId/versions/:version/sign',
    title: 'Sign',
    // On iOS, a signature that starts near the left edge would otherwise swipe the screen away.
    options: { gestureEnabled: false },
  },
  {
    name: ROUTES.PRODUCT_IMPORT,
    component: ProductImportScreen,
    path: 'library/import',
    title: 'Import products',
  },
  {
    name: ROUTES.LIBRARY_ITEM,
    component: LibraryItemScreen,
    path: 'library/:tab/:itemId',
    title: 'Library item',
  },
  {
    name: ROUTES.COMPANY_PROFILE,
    component: CompanyProfileScreen,
    path: 'settings/company',
    title: 'Company profile',
  },
  { name: ROUTES.PLAN, component: PlanScreen, path: 'settings/plan', title: 'Plan' },
  {
    name: ROUTES.DELETE_ACCOUNT,
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
    title: 'Delete my account',
  },
  { name: ROUTES.SYNC_QUEUE, component: SyncQueueScreen, path: 'sync', title: 'Sync' },
];
