import { useTransition } from 'react';

import { showToast } from '../components/shared';
import { useDevice } from '../device/useDevice';

interface Printing {
  printing: boolean;
  /** A failure is shown as a toast. */
  print: (makePage: () => Promise<string>, sideMargin?: number) => void;
}

export function usePrint(): Printing {
  const { documents } = useDevice();
  const [printing, start] = useTransition();
  return {
    printing,
    print: (makePage, sideMargin) =>
      start(async () => {
        try {
          await documents.print({ html: await makePage(), sideMargin });
        } catch {
          showToast('That didn’t print. Check the printer and try again.', 'red');
        }
      }),
  };
}
