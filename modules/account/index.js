// Accounts: the session, signing in and up, Settings and the company profile.

export { default as AccountUnavailableView } from './AccountUnavailableView';
export { default as CompanyProfileView } from './CompanyProfileView';
export { default as CompleteProfileView } from './CompleteProfileView';
export { default as LogoField } from './components/LogoField';
export { default as VerificationBanner } from './components/VerificationBanner';
export { default as DeleteAccountView } from './DeleteAccountView';
export { default as EmailLinkView } from './EmailLinkView';
export { default as ResetPasswordView } from './ResetPasswordView';
export { registerSignOutTask, signOutUser } from './sessionService';
export {
  getAccount,
  getSessionStatus,
  setPendingPath,
  useAccount,
  usePendingPath,
  useSessionStatus,
} from './sessionStore';
export { default as SessionWatcher } from './SessionWatcher';
export { default as SettingsView } from './SettingsView';
export { default as SignInView } from './SignInView';
export { default as SignUpView } from './SignUpView';
export { getUserState, setUserState, useUserState } from './userState';
