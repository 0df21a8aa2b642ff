import { HELPLINE_DIRECTORY } from '@faith-journal/domain/safety/helplines';
import { useOpenUrl } from './use-open-url';

export function useOpenHelplineDirectory(): () => void {
  const openUrl = useOpenUrl();
  const { name, url } = HELPLINE_DIRECTORY;
  return () => openUrl(url, `That didn’t work here. Visit ${name} in any browser.`);
}
