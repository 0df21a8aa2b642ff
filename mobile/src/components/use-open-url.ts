import { useDependencies } from '../state/dependencies-context';
import { useShowSnackbar } from './snackbar-provider';

/** Returns a function that opens url in another app, and tells the user when none handles it. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const { externalLinks } = useDependencies();
  const showSnackbar = useShowSnackbar();
  return (url, failureMessage = 'This phone couldn’t open the link') => {
    externalLinks.openUrl(url).catch(() => showSnackbar({ message: failureMessage }));
  };
}
