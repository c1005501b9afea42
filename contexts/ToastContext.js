import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const TOAST_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 15_000;

const ToastContext = createContext(null);
const ToastActionsContext = createContext(null);

/** Holds one `{ message, onUndo }` at a time. `MessageArea` draws it. */
export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const actions = useMemo(() => ({ showToast: setToast, dismissToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutMs = toast.onUndo ? UNDO_TIMEOUT_MS : TOAST_TIMEOUT_MS;
    const timeoutId = setTimeout(actions.dismissToast, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ToastActionsContext>
  );
};

export const useCurrentToast = () => useContext(ToastContext);

export const useToastActions = () => useContext(ToastActionsContext);
