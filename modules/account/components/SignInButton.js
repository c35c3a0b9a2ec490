// The link back to Sign in, below the other signed-out screens.

import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/common';
import { ROUTES } from '@constants/routes';

export default function SignInButton({ label = 'Back to sign in' }) {
  const navigation = useNavigation();
  return <Button variant="link" label={label} onPress={() => navigation.popTo(ROUTES.SIGN_IN)} />;
}
