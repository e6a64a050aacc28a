import { useEffect, useRef, useState } from 'react';
import { getErrorCode } from '../../../domain/errors';
import { useServices } from '../../../utils/ServicesContext';

/**
 * Runs one cancellable backup action at a time, and tracks which dialog to show for it.
 * `step` is null, { name: 'failed', errorCode }, or a step that the caller defines.
 */
export function useBackupTask() {
  const { logError, system } = useServices();
  const [step, setStep] = useState(null);
  const controllerRef = useRef(null);
  const cancelTask = () => controllerRef.current?.abort();
  useEffect(() => cancelTask, []);

  /** Shows the step `name` with progress while `action(task)` runs, and then the step that it resolves to. */
  async function runTask(name, action) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    // The phone would suspend the app when its screen locks.
    const allowSleep = system.keepScreenAwake();
    setStep({ name, progress: 0 });
    try {
      setStep(await action({ signal: controller.signal, onProgress: (progress) => setStep({ name, progress }) }));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'cancelled') logError(error);
      setStep(errorCode === 'cancelled' ? null : { name: 'failed', errorCode });
    } finally {
      controllerRef.current = null;
      allowSleep();
    }
  }

  return { step, runTask, cancelTask, dismissStep: () => setStep(null) };
}
