import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDialogs } from '../components/use-dialogs';
import { takeLastCrash } from '../core/engine/crash-note';
import { useServices } from '../global/hooks';

/** Launches the services, and tells them when the app leaves the screen and comes back. */
export default function Lifecycle() {
  const services = useServices();
  const { attempt, alert, closeAll } = useDialogs();

  useEffect(() => {
    attempt(services.launch);
    attempt(async () => {
      const crash = await takeLastCrash(services);
      if (crash) alert({ title: crash.title, message: crash.message, tone: 'error' });
    });
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background')
        attempt(services.suspend, { title: 'Your changes were not saved' });
      if (state === 'active') attempt(services.resume);
    });
    return () => listener.remove();
  }, [services, attempt, alert]);

  // Dialogs and toasts belong to the project that raised them.
  useEffect(
    () => services.editor.store.subscribe((_, before) => before.workspace && closeAll()),
    [services, closeAll],
  );

  return null;
}
