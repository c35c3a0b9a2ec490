// On a phone, the system moves the screen reader's focus between screens and modals.

export function useFocusRestore() {}

export function useScreenFocus() {}
