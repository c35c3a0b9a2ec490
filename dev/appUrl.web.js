// The address from which a browser loaded the app.

export function getAppUrl() {
  return window.location.origin;
}
