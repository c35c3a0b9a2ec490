// An edge-to-edge Modal that is open while it is rendered. It must not contain another one.

import { Modal } from 'react-native';

import { useModalQueue } from './modalQueue';

// It is not animated, so that the next modal or a system picker can follow at once.
export default function ModalWindow({ label, ...modalProps }) {
  const { canPresent } = useModalQueue();
  if (!canPresent) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      {...modalProps}
    />
  );
}
