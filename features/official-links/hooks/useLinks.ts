import { getDialDigits } from '@/domain/phone';
import { useServices } from '@/services/services-context';
import { showErrorMessage } from '@/shared/utils/messages';

interface LinkActions {
  openWebPage: (url: string) => void;
  /** Takes the number as it was typed. */
  callNumber: (phone: string) => void;
}

/** Opens pages and calls. When the device cannot, the message gives the address or number. */
export function useLinks(): LinkActions {
  const { links } = useServices();
  return {
    openWebPage(url) {
      links.openWebPage(url).catch(() => showErrorMessage(`Couldn’t open ${url}`));
    },
    callNumber(phone) {
      // iOS also rejects when the user cancels its prompt, so the message must not blame the phone.
      links
        .dialNumber(getDialDigits(phone))
        .catch(() =>
          showErrorMessage(`The call didn’t start. You can dial ${phone} on any phone.`),
        );
    },
  };
}
