// The route that a sign-in link opens, and on which the user waits for one.

import { useServices } from '@contexts/ServicesContext';
import { EmailLinkView } from '@modules/account';

// A phone receives the link whole, in `link`. A browser is redirected here with its parameters.
function getOpenedLink(params, appUrl) {
  if (params?.link) return params.link;
  return params?.oobCode ? `${appUrl}/?${new URLSearchParams(params)}` : '';
}

export default function EmailLinkScreen({ route }) {
  const openedLink = getOpenedLink(route.params, useServices().appUrl);
  return <EmailLinkView key={openedLink} openedLink={openedLink} />;
}
