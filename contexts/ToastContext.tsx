import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { triggerHaptic } from '@/lib/device/haptics';

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
}

interface ToastActions {
  showToast: (toast: ToastOptions) => void;
  registerViewport: (viewportId: string) => () => void;
}

interface ToastState {
  toast: ToastOptions | null;
  activeViewportId?: string;
}

const BASE_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 50;

const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastStateContext = createContext<ToastState>({ toast: null });

/** Holds the current toast. A `ToastViewport` somewhere below it does the rendering. */
export const ToastProvider = ({ children }: { children: ReactNode }) => {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [viewportIds, setViewportIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback(({ message, tone }: ToastOptions) => {
    setToast({ message, tone });
    if (tone === 'success' || tone === 'error') triggerHaptic(tone);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const registerViewport = useCallback((viewportId: string) => {
    setViewportIds((ids) => [...ids, viewportId]);
    return () => setViewportIds((ids) => ids.filter((id) => id !== viewportId));
  }, []);

  const actions = useMemo(() => ({ showToast, registerViewport }), [showToast, registerViewport]);

  return (
    <ToastActionsContext value={actions}>
      <ToastStateContext value={{ toast, activeViewportId: viewportIds.at(-1) }}>
        {children}
      </ToastStateContext>
    </ToastActionsContext>
  );
};

const useToastActions = (): ToastActions => {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('useToast and ToastViewport require a ToastProvider ancestor.');
  return actions;
};

export const useToast = (): Pick<ToastActions, 'showToast'> => useToastActions();

/** Registers a viewport. Returns the toast only to the most recently mounted one. */
export const useViewportToast = (): ToastOptions | null => {
  const viewportId = useId();
  const { registerViewport } = useToastActions();
  const { toast, activeViewportId } = use(ToastStateContext);
  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId]);
  return activeViewportId === viewportId ? toast : null;
};
