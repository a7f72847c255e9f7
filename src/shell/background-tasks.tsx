import { useEffect } from 'react';

import { sweepStrayFiles } from '../library/collection/sweep-stray-files';
import { useServices } from '../library/services-context';
import { useToast } from '../ui/overlays/toast-context';

/** The library screen loads first. */
const SWEEP_DELAY_MS = 1000;

/** Starts the launch's housekeeping, and shows the errors of tasks that no screen awaits. */
export function BackgroundTasks() {
  const services = useServices();
  const { backgroundTaskFailed } = services.events;
  const { showError } = useToast();

  useEffect(() => backgroundTaskFailed.subscribe(showError), [backgroundTaskFailed, showError]);

  useEffect(() => {
    const timerId = setTimeout(
      () => sweepStrayFiles(services).catch(backgroundTaskFailed.emit),
      SWEEP_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [services, backgroundTaskFailed]);

  return null;
}
