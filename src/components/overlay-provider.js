import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { ConfirmProvider } from '@/confirm/confirm-provider';
import { ToastProvider } from '@/toast/toast-provider';

/** Hosts the toasts, confirmations and sheets of `children`. */
export function OverlayProvider({ children }) {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmProvider>
    </ToastProvider>
  );
}
