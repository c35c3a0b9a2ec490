// The height of the controls at the bottom of the focused screen, above which toasts show.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

const useClearanceStore = create(() => ({ clearance: 0 }));

function addClearance(height) {
  useClearanceStore.setState(({ clearance }) => ({ clearance: clearance + height }));
}

export const useToastClearance = () => useClearanceStore(({ clearance }) => clearance);

/** Raises toasts by `height` while the caller's screen is focused. Callers' heights are summed. */
export function useToastInset(height) {
  useFocusEffect(
    useCallback(() => {
      addClearance(height);
      return () => addClearance(-height);
    }, [height]),
  );
}
