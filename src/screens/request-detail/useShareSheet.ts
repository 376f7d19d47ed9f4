import { useToast } from '../../components';
import { useErrorText, useServices } from '../../hooks';

/** Returns the function that opens the system share sheet. It reports a failure in a toast, and never rejects. */
export function useShareSheet() {
  const { share } = useServices();
  const { getErrorText } = useErrorText();
  const showToast = useToast();

  return async (subject: string, text: string) => {
    try {
      await share.shareText({ subject, text });
    } catch (error) {
      showToast(getErrorText(error), 'danger');
    }
  };
}
